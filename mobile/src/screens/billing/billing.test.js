import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTab, renderSignedIn, setNetwork, withStandIn } from '../../../testing';
import {
  answer,
  button,
  draftJuly,
  IN_AUGUST,
  press,
  stopTampering,
  tamperWith,
  type,
} from '../../../testing/billing';
import { shared } from '../../../testing/doubles/sharing';
import { navigationRef } from '../../shared/navigation/navigationRef';

const standIn = withStandIn({ now: IN_AUGUST });
afterEach(() => standIn.reset());
afterEach(stopTampering);

async function openRun() {
  await renderSignedIn(standIn, 'operator');
  await openTab('Billing');
  await press(/July 2024/);
  await screen.findByTestId('run-total');
}

async function take(step, sentence) {
  await press(step);
  await answer(step, sentence);
}

const postsTo = async (ending) =>
  (await standIn.requests()).filter(
    ({ method, path }) => method === 'POST' && path.endsWith(ending),
  );

test('acceptance 7: billing flow', async () => {
  const july = await draftJuly(standIn);
  await openRun();
  await take('Approve');
  await take('Publish');

  await press('Send');
  await answer('Cancel');
  expect(await postsTo('/send')).toEqual([]);
  await take('Send', /2 bills totalling £122\.50/);
  await screen.findByLabelText('Step 4 of 4: Sent');
  expect((await july.current()).status).toBe('sent');
  expect(screen.getAllByText(/^Sam Example • /)).toHaveLength(3);

  await press(/0 of 2 tenants reached/);
  expect(await screen.findAllByText('Not reached')).toHaveLength(2);

  await renderSignedIn(standIn, { tenant: 'chandlery' });
  await openTab('Bills');
  expect(await button(/July 2024/)).toHaveTextContent(/£35\.00/);
});

test('offline, billing actions are disabled, and a tap is not saved up for later', async () => {
  await draftJuly(standIn);
  await openRun();
  setNetwork(false);

  expect(await screen.findByTestId('run-total')).toHaveTextContent('£122.50');
  await screen.findByText(/^Offline – data from \d\d:\d\d/);
  for (const name of ['Approve', 'Recalculate', 'Export CSV']) {
    expect(await button(name)).toBeDisabled();
  }

  await press('Approve');
  setNetwork(true);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled());
  expect(await postsTo('/approve')).toEqual([]);
});

test('a step is asked for once, whatever happens to taps and replies', async () => {
  const july = await draftJuly(standIn);
  await openRun();

  await standIn.setFault({ delayMs: 60_000, path: `${july.path}/approve` });
  const approve = await button('Approve');
  await act(async () => [1, 2].forEach(() => fireEvent.press(approve)));
  await answer('Approve');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeBusy());
  expect(screen.getByLabelText('Step 1 of 4: Draft')).toBeOnTheScreen();
  await standIn.clearFaults();
  await screen.findByText('July 2024 approved.');
  expect(await postsTo('/approve')).toHaveLength(1);

  await standIn.setFault({ loseReply: true, path: `${july.path}/publish` });
  await take('Publish');
  await screen.findByText('July 2024 published.');
  expect(await postsTo('/publish')).toHaveLength(1);

  await standIn.setFault({ drop: true, path: `${july.path}/send` });
  await take('Send');
  await screen.findByText(/^Send was not confirmed/);
  expect(await postsTo('/send')).toHaveLength(1);
  expect((await july.current()).status).toBe('published');
});

test('Approve covers only the version on screen, and says when a colleague was first', async () => {
  const july = await draftJuly(standIn);
  await openRun();

  await press('Approve');
  const [bill] = await july.bills();
  const charge = { kind: 'charge', amount: 5, reason: 'Lost key' };
  await july.colleague.post(`${july.path}/bills/${bill.id}/entries`, charge);
  await answer('Approve', /£122\.50/);
  await screen.findByText(/This run has changed/);
  await waitFor(() => expect(screen.getByTestId('run-total')).toHaveTextContent('£127.50'));
  expect((await july.current()).status).toBe('draft');

  await july.advance('approve');
  await take('Approve');
  await screen.findByText('This run was already approved by Robin Example.');
  await button('Publish');
});

test('warnings stand in the way until they are acknowledged or their bills held', async () => {
  const july = await draftJuly(standIn, { silent: 4 });
  await openRun();
  expect(await button('Approve')).toBeDisabled();

  await press('Review checks');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Acknowledge' }))[0]);
  await screen.findByText(/^Acknowledged by Sam Example/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Put right' })[0]);
  await press('Hold bill');
  await answer('Hold', /Kiosk 2 gets no bill/);
  await press('Acknowledge all 2');
  await answer('Acknowledge');
  await press('Back to the run');

  await take('Approve', /5 bills totalling £152\.50.*1 held bill/);
  await button('Publish');
  expect((await july.current()).heldCount).toBe(1);
});

test('a jump is acknowledged on its own, and a blocker not at all', async () => {
  const july = await draftJuly(standIn);
  const spike = {
    serial: 'E-cafe',
    start: '2024-07-10T00:00+01:00',
    minutes: 1440,
    value: 900_000,
  };
  await standIn.storeReadings([spike]);
  const place = { site: 'north', building: 'Quay', floor: 'Ground' };
  const unpriced = [{ tenant: 'chandlery', from: '2024-07-01' }];
  const meters = [{ serial: 'W-1', kind: 'water', unit: 'm3', ...place, occupancy: unpriced }];
  await standIn.setUp({ organisation: { ref: 'harbour' }, meters });
  await july.advance('recalculate');
  await openRun();
  const acknowledgeButtons = () => screen.queryAllByRole('button', { name: /^Acknowledge/ });

  await press('Review checks');
  await screen.findByText('This blocks Approve.');
  expect(acknowledgeButtons()).toHaveLength(0);
  await press('Next: Implausible jump');
  await screen.findByText('Each of these is acknowledged on its own.');
  expect(acknowledgeButtons()).toHaveLength(1);
});

test('bills are sorted by how far they moved, up or down, and a held one is found again', async () => {
  const july = await draftJuly(standIn, { silent: 1 });
  const { version, checks } = await july.current();
  const acknowledge = checks.map((check) => check.id);
  await july.colleague.post(`${july.path}/approve`, { version, acknowledge });
  await july.advance('publish');
  const used = (serial, value) => ({
    serial,
    value,
    start: '2024-08-01T00:00+01:00',
    minutes: 1440,
  });
  await standIn.storeReadings([
    used('E-chandlery', 20),
    used('E-cafe', 314),
    used('E-kiosk-1', 40),
  ]);
  await july.colleague.post('/billing-runs', { period: '2024-08' });
  await renderSignedIn(standIn, 'operator');
  await openTab('Billing');
  await press(/August 2024/);
  await press('See all 3');
  const expectRows = (...texts) =>
    waitFor(() => {
      const rows = screen.getAllByRole('button', { name: /Standing charge/ });
      expect(rows).toHaveLength(texts.length);
      rows.forEach((row, index) => expect(row).toHaveTextContent(texts[index]));
    });

  fireEvent.press(await screen.findByRole('radio', { name: 'Name' }));
  await expectRows(/Harbour Café/, /Kiosk 1/, /The Chandlery/);
  fireEvent.press(screen.getByRole('radio', { name: 'Change' }));
  await expectRows(/The Chandlery-£20\.00/, /Kiosk 1\+£10\.00/, /Harbour Café\+£1\.00/);

  await press(/Kiosk 1/);
  await press('Hold bill');
  await answer('Hold');
  await button('Release bill');
  await act(async () => navigationRef.goBack());
  await act(async () => navigationRef.goBack());
  await press(/1 bill held/);
  await expectRows(/Kiosk 1.*Held/);
});

test('a run whose total is not the sum of its bills says Total mismatch', async () => {
  const july = await draftJuly(standIn);
  tamperWith(july.path, async (real) => ({ ...(await real()), total: 122.52 }));
  await openRun();
  await screen.findByText('Total mismatch');
  await screen.findByText(/^The bills add up to £122\.50/);
});

test('a credit is checked, added once despite a lost reply, and exported', async () => {
  const july = await draftJuly(standIn);
  await openRun();
  await press(/The Chandlery/);
  await press('Add a credit or charge');

  await type('Amount', 'abc');
  await type('Reason', 'Outage');
  await press('Add credit');
  await screen.findByText('Enter the amount as a number.');

  await type('Amount', '2,5');
  await standIn.setFault({ loseReply: true, method: 'POST', path: july.path, times: 1 });
  await press('Add credit');
  await screen.findByText(/cannot be reached/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add credit' })).toBeEnabled());
  await press('Add credit');
  await waitFor(() => expect(screen.getByTestId('bill-total')).toHaveTextContent('£32.50'));

  await act(async () => navigationRef.goBack());
  await press('Export CSV');
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0].uri).toMatch(/bills-2024-07-draft\.csv$/);
  expect(shared[0].bytes.toString().match(/Outage/g)).toHaveLength(1);
});
