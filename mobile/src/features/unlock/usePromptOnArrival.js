import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `prompt` once, as soon as the app is in front: a phone refuses to prompt from behind. */
export function usePromptOnArrival(prompt) {
  const arrive = useEffectEvent(prompt);
  useEffect(() => {
    if (!['background', 'inactive'].includes(AppState.currentState)) {
      arrive();
      return undefined;
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      arrive();
    });
    return () => subscription.remove();
  }, []);
}
