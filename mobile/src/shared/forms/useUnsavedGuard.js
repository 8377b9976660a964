import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { confirm } from '../ui';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  tone: 'danger',
};

/** Asks before the screen is left with changes in its form. */
export function useUnsavedGuard({ control, subscribe }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  // A form that is reset and left in one go has not rendered as clean yet.
  const dirtyNow = useRef(false);
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: (state) => (dirtyNow.current = state.isDirty),
      }),
    [subscribe],
  );

  usePreventRemove(isDirty, async ({ data }) => {
    if (await (!dirtyNow.current || confirm(QUESTION))) navigation.dispatch(data.action);
  });
}
