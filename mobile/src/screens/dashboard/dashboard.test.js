import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedDashboard } from '../../../../server/testing/dashboardScene.cjs';
import { renderSignedIn, withStandIn } from '../../../testing';

const standIn = withStandIn();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const rowNames = () =>
  screen.getAllByTestId('place-row').map((row) => row.props.accessibilityLabel);

async function openDashboard() {
  await seedDashboard(standIn);
  await renderSignedIn(standIn, 'operator');
  await screen.findByText('30 kW');
}

async function openDeck() {
  await openDashboard();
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

test('the plan is fetched with the token, renewed once, and its pins open their meters', async () => {
  await openDeck();
  await press('Floor plan');
  const image = () => screen.getByTestId('plan-image');
  const token = () => image().props.source[0].headers.Authorization;
  const fail = () => fireEvent(image(), 'error', { nativeEvent: { error: 'Failed' } });
  await screen.findByTestId('plan-image');
  const first = token();
  expect(first).toMatch(/^Bearer \S+$/);
  fail();
  await waitFor(() => expect(token()).not.toBe(first));
  fail();
  await press('Try again');

  await screen.findByTestId('plan-image');
  const source = { width: 600, height: 300 };
  fireEvent(image(), 'load', { source, nativeEvent: { source } });
  expect(screen.getByLabelText('Berth 1, Online')).toHaveStyle({ left: '25%', top: '50%' });
  await press('Berth 2, Offline');
  await screen.findByText('No reading for 2 h');
});
