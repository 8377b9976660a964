import { typedNumber } from '@emc/rules/typedNumber';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { object } from 'yup';
import { renderWithTheme } from '../../../testing';
import { reportReachable } from '../api/connection';
import { navigationRef } from '../navigation/navigationRef';
import { Overlays, Text } from '../ui';
import { FormScreen, NumberField, useSchemaForm } from '.';

const Stack = createNativeStackNavigator();
const schema = object({ amount: typedNumber('Enter a number.').required() });
const save = jest.fn();

const Home = () => <Text>Home page</Text>;

function Editor({ navigation }) {
  const form = useSchemaForm(schema, { amount: '' });
  return (
    <FormScreen form={form} submitLabel="Save" onSubmit={save} onSaved={navigation.goBack}>
      <NumberField form={form} name="amount" label="Amount" />
    </FormScreen>
  );
}

const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const goBack = () => act(async () => navigationRef.goBack());

beforeEach(() => {
  save.mockReset();
  reportReachable(true);
  const routes = [{ name: 'Home' }, { name: 'Editor' }];
  renderWithTheme(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
      <Overlays />
    </NavigationContainer>,
  );
});

test('a bad number and a failed save are shown, and the text stays until it is saved', async () => {
  await type('5 0');
  await press('Save');
  await screen.findByText('Enter a number.');
  expect(save).not.toHaveBeenCalled();

  save.mockRejectedValueOnce(new Error('The server had a problem.'));
  await type('12,5');
  await press('Save');
  await screen.findByText('The server had a problem.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,5');

  await press('Save');
  await screen.findByText('Home page');
  expect(save.mock.calls).toEqual([[{ amount: 12.5 }], [{ amount: 12.5 }]]);
});

test('leaving with changes asks first', async () => {
  await type('7');
  await goBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  await goBack();
  await press('Discard');
  await screen.findByText('Home page');
});

test('nothing can be saved offline', () => {
  act(() => reportReachable(false));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
