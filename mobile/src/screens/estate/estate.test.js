import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { harbour, renderSignedIn, setNetwork, withStandIn } from '../../../testing';
import { answer, button, press, type } from '../../../testing/billing';
import { openScreen } from '../../shared/navigation/navigationRef';

const standIn = withStandIn({ now: '2024-08-15T12:00:00Z' });
afterEach(() => standIn.reset({ now: '2024-08-15T12:00:00Z' }));

/** Opens a screen for E-1, which the chandlery has had since 2020, and gives its API. */
async function open(name, prepare) {
  const meterId = (await standIn.setUp(harbour())).meters['E-1'];
  const operator = await standIn.apiAs('operator');
  const meter = {
    get: (tail = '') => operator.get(`/meters/${meterId}${tail}`),
    post: (tail, body) => operator.post(`/meters/${meterId}${tail}`, body),
    operator,
  };
  await prepare?.(meter);
  await renderSignedIn(standIn, 'operator');
  await act(async () => openScreen(name, { meterId }));
  return meter;
}

test('a hand read is checked, kept through a failure and offline, then saved', async () => {
  const meter = await open('HandRead');
  await type('Meter shows', 'abc');
  await press('Save read');
  await screen.findByText(/Enter a number/);

  await type('Meter shows', '1250,5');
  await standIn.setFault({ status: 500, method: 'POST', path: '/meters', times: 1 });
  await press('Save read');
  await screen.findByText(/went wrong|problem/i);
  expect((await meter.get()).register).toBeNull();

  setNetwork(false);
  await screen.findByRole('button', { name: 'Save read', disabled: true });
  setNetwork(true);
  await screen.findByRole('button', { name: 'Save read', disabled: false });
  await press('Save read');
  await screen.findByText(/^Read saved for 15 Aug 2024, 13:0/);
  expect((await meter.get()).register).toBe(1250.5);
});

test('a swap that was recorded by mistake can be removed', async () => {
  const meter = await open('MeterSwap', ({ post }) =>
    post('/swaps', { at: '2024-08-01 10:00', closing: 110, opening: 0 }),
  );
  await press('Remove the swap of 1 Aug 2024, 10:00');
  await answer('Remove');
  await screen.findByText('Swap removed.');
  await waitFor(() => expect(screen.queryByText('Already recorded')).not.toBeOnTheScreen());
  expect((await meter.get('/swaps')).items).toEqual([]);
});

test("correcting a stay's first day keeps what another operator changed meanwhile", async () => {
  const meter = await open('Occupancy');
  await press(/The chandlery/);
  await type('First day', '2024-02-01');
  const [stay] = (await meter.get('/stays')).items;
  await meter.operator.put(`/stays/${stay.id}`, { to: '2024-06-30' });
  await press('Save changes');
  await screen.findByText('1 Feb 2024 – 30 Jun 2024');
});

test('a stay is removed, and an existing tenant moves in and is invited', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open('Occupancy');
  await press(/The chandlery/);
  await press('Remove this stay');
  await answer('Remove', /anything already billed is credited/);
  await screen.findByText('No tenant yet.');

  await press('Move a tenant in');
  await press('Move in');
  await screen.findByText(/Enter the name for their bills/);
  await press('Choose an existing tenant');
  await press(/The cafe/);
  await press('Today for First day');
  await press('Move in');
  await screen.findByText('The cafe moved in.');
  expect(await button(/From 15 Aug 2024/)).toHaveTextContent(/No tariff/);

  await press(/From 15 Aug 2024/);
  await press('Invite to the app');
  await press('Make invitation link');
  await press('Share link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/invite#code=[\w-]+$/) });
});
