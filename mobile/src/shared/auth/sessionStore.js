import { create } from 'zustand';
import { apiUrlOf, defaultServer } from '../config/server';
import { initialState, transition } from './machine';

const withApiUrl = (state) => ({ ...state, apiUrl: apiUrlOf(state.server) });

/** The machine's state. It holds no token or key, and changes only through `send`. */
export const useSession = create(() => withApiUrl(initialState(defaultServer)));

export const useUser = () => useSession((session) => session.user);

/** Gives the machine an event. False where it was ignored, as the second of a double tap is. */
export function send(type, details) {
  const state = useSession.getState();
  const next = transition(state, { type, ...details });
  if (next === state) return false;
  useSession.setState(withApiUrl(next), true);
  return true;
}
