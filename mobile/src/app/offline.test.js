import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  openTab,
  renderApp,
  renderSignedIn,
  seedSmallMarina,
  setNetwork,
  withStandIn,
} from '../../testing';
import { relaunch, unlockWith } from '../../testing/signIn';
import { bareApi } from '../shared/api/http';
import { sealedStorage } from '../shared/auth';
import { forgetPlace } from './useResumedNavigation';

const PASSWORD = 'harbour-light';
const BANNER = /^Offline – data from \d\d:\d\d/;
const WEEK = 7 * 24 * 3_600_000;
const path = '/dashboard';

const standIn = withStandIn();

beforeAll(async () => {
  const { run } = await seedSmallMarina(standIn);
  const operator = await standIn.apiAs('operator');
  const acknowledge = run.checks.map((check) => check.id);
  await operator.post(`/billing-runs/${run.id}/approve`, { version: run.version, acknowledge });
});

afterEach(() => jest.restoreAllMocks());

const site = () => screen.findByText('North Marina');
const button = (name) => screen.findByRole('button', { name });
const pullToRefresh = () => act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
const stored = (text) =>
  waitFor(async () => expect(await sealedStorage.getItem('queries')).toContain(text));

async function reopen() {
  await relaunch();
  forgetPlace();
  await renderApp();
  await screen.findByLabelText('App password');
  await unlockWith(PASSWORD);
}

async function openRun() {
  await openTab('Billing');
  fireEvent.press(await screen.findByText('February 2026'));
}

test('acceptance 10: offline cache', async () => {
  await renderSignedIn(standIn, 'operator', { password: PASSWORD });
  await site();
  expect(NetInfo.settings.reachabilityUrl).toBe(`${standIn.apiUrl}/ping`);
  await openRun();
  expect(await button('Publish')).toBeEnabled();
  await stored('"history"');

  setNetwork(false);
  await reopen();
  await site();
  await screen.findByText(BANNER);
  await openRun();
  expect(await button('Publish')).toBeDisabled();

  setNetwork(true);
  await waitFor(async () => expect(await button('Publish')).toBeEnabled());
  await waitFor(() => expect(screen.queryByText(BANNER)).not.toBeOnTheScreen());
});

test('a week later the last data paints before any answer, and offline it is dated', async () => {
  await renderSignedIn(standIn, 'operator', { password: PASSWORD });
  await stored('North Marina');
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + WEEK);
  await standIn.setFault({ delayMs: 60_000 });

  await reopen();
  await site();
  expect(screen.queryByText(BANNER)).toBeNull();
  setNetwork(false);
  await screen.findByText(/^Offline – data from \d\d:\d\d on \d+ \w{3}$/);
});

test('one 401 is renewed unseen, and a second is not tried again', async () => {
  await renderSignedIn(standIn, 'operator');
  await site();
  async function callsOfRefresh(fault) {
    await standIn.setFault({ path, status: 401, ...fault });
    const before = (await standIn.requests()).length;
    await pullToRefresh();
    const calls = (await standIn.requests()).slice(before);
    return calls.flatMap((call) => call.path.match(/(dashboard|refresh)$/)?.[0] ?? []);
  }

  expect(await callsOfRefresh({ times: 1 })).toEqual(['dashboard', 'refresh', 'dashboard']);
  expect(screen.queryByText('Could not refresh')).toBeNull();
  expect(await callsOfRefresh()).toEqual(['dashboard', 'refresh', 'dashboard']);
  await screen.findByText('Could not refresh');
});

test('a 5xx offers a retry, a timeout is offline, and a 403 withdraws the data', async () => {
  await standIn.setFault({ path, status: 503, times: 1 });
  await renderSignedIn(standIn, 'operator');
  fireEvent.press(await button('Try again'));
  await site();

  expect(bareApi.defaults.timeout).toBe(15_000);
  const hurried = jest.replaceProperty(bareApi.defaults, 'timeout', 100);
  await standIn.setFault({ path, delayMs: 60_000, times: 1 });
  await pullToRefresh();
  hurried.restore();
  await screen.findByText(BANNER);
  await site();

  await standIn.setFault({ path, status: 403 });
  await pullToRefresh();
  await screen.findByText('No access assigned. Contact your site operator.');
  expect(screen.queryByText('North Marina')).toBeNull();
});
