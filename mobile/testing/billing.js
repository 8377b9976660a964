import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { api } from '../src/shared/api/client';

export { draftJuly, IN_AUGUST } from '../../server/testing/julyRun.cjs';

export const button = (name) => screen.findByRole('button', { name });

// What a handler returns is not awaited: it may be waiting for a dialog.
const tap = (target) => act(async () => void fireEvent.press(target));

export const press = async (name) => tap(await button(name));

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Presses a button of the dialog, which must show `sentence`. */
export async function answer(name, sentence = /./) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  expect(dialog.queryAllByText(sentence)).not.toEqual([]);
  await tap(dialog.getByRole('button', { name }));
}

/** For faults that the real server does not have: `change` is given the real call, and answers. */
export function tamperWith(path, change) {
  const { get } = api;
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (url, config) =>
      url === path ? change(() => get(url, config)) : get(url, config),
    );
}

export const stopTampering = () => api.get.mockRestore?.();
