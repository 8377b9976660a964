import { fireEvent, screen } from '@testing-library/react-native';
import {
  openTab,
  publishRun,
  renderSignedIn,
  seedSmallMarina,
  withStandIn,
} from '../../../testing';
import { stopTampering, tamperWith } from '../../../testing/billing';

const standIn = withStandIn();

beforeAll(async () => publishRun(standIn, (await seedSmallMarina(standIn)).run));

afterEach(stopTampering);

test('acceptance 4: tenant scoping', async () => {
  await renderSignedIn(standIn, { tenant: 'chandlery' });
  await screen.findByText('378 kWh');
  expect(screen.getByText('Chandlery power')).toBeOnTheScreen();
  expect(screen.getByText('252 kWh by this point in February 2026.')).toBeOnTheScreen();
  expect(screen.queryByText(/Cafe/)).toBeNull();

  await openTab('Bills');
  await screen.findByText('£168.00');
  expect(screen.getAllByText('February 2026')).toHaveLength(1);
});

test('a neighbour’s use is not shown, even if the server sends it', async () => {
  const cafe = await standIn.apiAs({ tenant: 'cafe' });
  const { items } = await cafe.get('/usage?span=month&date=2026-03-01');
  expect(items).toHaveLength(2);
  tamperWith('/usage', async (real) => ({ items: [...items, ...(await real()).items] }));
  await renderSignedIn(standIn, { tenant: 'chandlery' });
  await screen.findByText('378 kWh');
  expect(screen.queryByText(/1,008 kWh|25\.2 m³/)).toBeNull();
});

test('acceptance 9: compare units', async () => {
  await renderSignedIn(standIn, 'operator');
  await openTab('Compare');
  for (const name of ['Cafe kitchen', 'Cafe water']) {
    fireEvent.press(await screen.findByRole('button', { name: 'Add a meter' }));
    fireEvent.press(await screen.findByText(name));
  }
  await screen.findByText('Units differ.');
  expect(screen.queryByTestId('chart-plot')).toBeNull();
});
