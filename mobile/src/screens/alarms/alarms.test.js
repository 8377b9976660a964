import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  openTab,
  renderSignedIn,
  setNetwork,
  seedSmallMarina,
  withStandIn,
} from '../../../testing';
import { addHighLoadRule } from '../../../testing/alarms';

const standIn = withStandIn();

const button = (name) => screen.findByRole('button', { name });
async function press(name) {
  fireEvent.press(await button(name));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const savedRules = async () => (await (await standIn.apiAs('operator')).get('/alarm-rules')).items;

async function openAlarms() {
  await renderSignedIn(standIn, 'operator');
  await openTab('Alarms');
}

test('acceptance 5: rule creation', async () => {
  await seedSmallMarina(standIn);
  await openAlarms();
  await press('New rule');
  await type('Name', 'High load');
  await type('Threshold', 'abc');
  await press('Save rule');
  await screen.findByText(/^The threshold must be a number/);
  expect(await savedRules()).toEqual([]);

  await type('Threshold', '50');
  await press('Save rule');
  await screen.findByText('North Marina Above 50 kW for 5 min');
  expect(await savedRules()).toMatchObject([{ name: 'High load', threshold: 50 }]);
});

test('acceptance 6: rule deletion', async () => {
  const { meters } = await seedSmallMarina(standIn);
  await addHighLoadRule(standIn, meters['E-1']);
  await openAlarms();
  fireEvent.press(await screen.findByText('High load'));
  await press('Delete rule');
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  expect(await savedRules()).toHaveLength(1);

  fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));
  await screen.findByText('No rules yet.');
  expect(await savedRules()).toEqual([]);
});

test('an offline rule on a meter needs no threshold; edits need a connection', async () => {
  const { meters } = await seedSmallMarina(standIn);
  await addHighLoadRule(standIn, meters['E-1']);
  await openAlarms();
  fireEvent.press(await screen.findByText('High load'));
  await type('Threshold', 'abc');
  fireEvent.press(screen.getByRole('radio', { name: 'Offline' }));
  await press('Save rule');
  fireEvent.press(await screen.findByText('Chandlery power Offline'));

  await button('Delete rule');
  setNetwork(false);
  expect(await button('Save rule')).toBeDisabled();
  expect(await button('Delete rule')).toBeDisabled();
});
