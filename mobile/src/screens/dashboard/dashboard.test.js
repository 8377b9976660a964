import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedDashboard } from '../../../../server/testing/dashboardScene.cjs';
import { renderApp, renderSignedIn, setNetwork, withStandIn } from '../../../testing';
import { files } from '../../../testing/doubles/fileSystem';
import { relaunch, unlockWith } from '../../../testing/signIn';
import { cacheIsStored } from '../../../testing/storedCache';
import { signOut } from '../../shared/auth';

const standIn = withStandIn();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const rowNames = () =>
  screen.getAllByTestId('place-row').map((row) => row.props.accessibilityLabel);

async function openDashboard(lock) {
  await seedDashboard(standIn);
  await renderSignedIn(standIn, 'operator', lock);
  await screen.findByText('30 kW');
}

async function openDeck(lock) {
  await openDashboard(lock);
  await press(/^North Marina/);
  await press(/^Pontoon A/);
  await press(/^Deck/);
}

test('the dashboard says how much, whether that is normal, and what is broken', async () => {
  await openDashboard();
  for (const text of [
    '380 kWh today',
    '25% more',
    '304 kWh by this time last Thursday',
    'Misses 1 of 4 electricity meters',
    /^Latest reading (just now|1 min ago)/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(rowNames()).toEqual([
    'North Marina, Warning: 1 meter offline, 10 kW now, 140 kWh today',
    'East Arcade, OK: 1 meter online, 20 kW now, 240 kWh today',
  ]);

  await standIn.storeReadings([{ serial: 'E-2', at: '2024-08-15T12:00:20Z', power: 5 }]);
  await fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await screen.findByText('35 kW');
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('what needs attention is one tap from its meter, and from what puts it right', async () => {
  await openDashboard();
  await press(/Berth 2.*Offline for 2 h/);
  await screen.findByText('No reading for 2 h');
  expect(screen.getByText('E-2')).toBeOnTheScreen();
  await screen.findByLabelText(/^The last 24 hours\. Highest 2 kW.*Some data is missing$/);
  await press('Enter a hand read');
  await screen.findByText('Berth 2');
  expect(screen.queryByText('Last 24 hours')).toBeNull();
});

test('search finds a meter by its tenant', async () => {
  await openDashboard();
  await press('Search meters');
  fireEvent.changeText(await screen.findByLabelText('Name, serial or tenant'), 'chandl');
  await screen.findByText('1 meter');
  await press(/Berth 1/);
  await screen.findByText('Live reading');
  expect(screen.getByText('4 kW')).toBeOnTheScreen();
});

test('a plan that failed to load can be tried again, and its pins open their meters', async () => {
  await openDeck();
  const { items } = await (await standIn.apiAs('operator')).get('/meters?search=E-1');
  await standIn.setFault({ path: `/floors/${items[0].floorId}/plan`, status: 500 });
  await press('Floor plan');
  await screen.findByText('Could not load this');
  await standIn.clearFaults();
  await press('Try again');

  const image = await screen.findByTestId('plan-image');
  const source = { width: 600, height: 300 };
  fireEvent(image, 'load', { source, nativeEvent: { source } });
  expect(screen.getByLabelText('Berth 1, Online')).toHaveStyle({ left: '25%', top: '50%' });
  await press('Berth 2, Offline');
  await screen.findByText('No reading for 2 h');
});

test('a plan seen once is kept sealed, opens offline, and is erased at sign-out', async () => {
  async function expectPlan() {
    const { source, cachePolicy } = (await screen.findByTestId('plan-image')).props;
    expect(cachePolicy).toBe('none');
    expect(atob(source[0].uri.replace('data:image/svg+xml;base64,', ''))).toContain('<svg');
  }
  await openDeck({ password: 'secret1' });
  await press('Floor plan');
  await expectPlan();
  const kept = [...files.values()].map((bytes) => Buffer.from(bytes).toString('latin1'));
  expect(kept).toEqual([expect.not.stringContaining('<svg')]);

  // Only the floor's own answer lists meters.
  await cacheIsStored('"meters":[');
  setNetwork(false);
  await relaunch();
  await renderApp();
  await screen.findByLabelText('App password');
  await unlockWith('secret1');
  await expectPlan();

  await act(signOut);
  expect(files.size).toBe(0);
});
