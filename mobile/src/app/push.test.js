import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  openTab,
  renderApp,
  renderSignedIn,
  publishRun,
  seedSmallMarina,
  withStandIn,
} from '../../testing';
import { addHighLoadRule, sendPower, startPushRelay } from '../../testing/alarms';
import { setAppState } from '../../testing/doubles/appState';
import { phone, receivePush, tapNotification } from '../../testing/doubles/notifications';
import { relaunch, unlockWith } from '../../testing/signIn';
import { queryClient } from '../shared/api/queryClient';
import { signOut } from '../shared/auth';
import { navigationRef } from '../shared/navigation/navigationRef';

const PASSWORD = 'harbour-light';

const standIn = withStandIn();
let relay;
let ids;

beforeAll(async () => {
  relay = await startPushRelay({ after() {} });
});
afterAll(() => relay.stop());

beforeEach(async () => {
  relay.pushes.length = 0;
  ids = await seedSmallMarina(standIn, { pushRelayUrl: relay.url });
});

const registered = (token) =>
  waitFor(() => expect(queryClient.getQueryData(['notices', 'registration'])?.token).toBe(token));
const opened = (name, params) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));

async function relayedPush() {
  await waitFor(() => expect(relay.pushes).toHaveLength(1));
  return relay.pushes[0];
}

async function alarmPush() {
  await addHighLoadRule(standIn, ids.meters['E-2']);
  await sendPower(standIn, 'E-2', 60);
  return relayedPush();
}

test('acceptance 8: push deep link', async () => {
  await renderSignedIn(standIn, 'operator');
  await registered(phone.token);
  const push = await alarmPush();
  expect(push).toMatchObject({ tokens: [phone.token], platform: Platform.OS === 'ios' ? 1 : 2 });

  act(() => receivePush(push));
  await screen.findByText('Cafe kitchen at North Marina was at 60 kW, above 50 kW.');
  act(tapNotification);
  await opened('Device', { meterId: ids.meters['E-2'] });
  await screen.findByText('E-2');
});

test('a tap that starts the app opens the bill after unlock, and only once', async () => {
  await publishRun(standIn, ids.run);
  await renderSignedIn(standIn, { tenant: 'cafe' }, { password: PASSWORD });
  await registered(phone.token);
  await relaunch();
  await (await standIn.apiAs('operator')).post(`/billing-runs/${ids.run.id}/send`);
  const push = await relayedPush();
  receivePush(push);
  tapNotification();

  await renderApp();
  await screen.findByLabelText('App password');
  await unlockWith(PASSWORD);
  await screen.findByRole('button', { name: 'View PDF' });
  await opened('Bill', { billId: push.data.body.billId });
  expect(phone.lastResponse).toBeNull();
});

test("a tenant's tap opens Usage on the meter; signing out ends the token", async () => {
  await renderSignedIn(standIn, { tenant: 'cafe' });
  const { token } = phone;
  await registered(token);
  const push = { title: 'Offline', message: '', data: { body: { meterId: ids.meters['E-3'] } } };
  await openTab('Account');
  act(() => receivePush(push));
  act(tapNotification);
  await screen.findByRole('radio', { name: 'Cafe terrace', checked: true });

  act(() => receivePush(push));
  await act(signOut);
  expect(phone.tray).toEqual([]);
  expect(phone.token).not.toBe(token);
});

test('denied permission says so, and allowing it later registers the phone', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.answer = 'denied';
  await renderSignedIn(standIn, 'operator');
  await registered(null);
  await openTab('More');
  fireEvent.press(screen.getByText('Notification settings'));
  await screen.findByText('Notifications are off');
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  act(() => setAppState('background'));
  phone.decision = 'granted';
  act(() => setAppState('active'));
  await registered(phone.token);
  await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
});
