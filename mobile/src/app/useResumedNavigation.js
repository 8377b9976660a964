import { onWipe } from '../shared/auth';

// Names and ids only, in memory only.
let lastPlace;

export function forgetPlace() {
  lastPlace = undefined;
}

onWipe(forgetPlace);

function remember(state) {
  lastPlace = state;
}

/** Props for the NavigationContainer that bring the user back to where they were after a lock. */
export const useResumedNavigation = () => ({ initialState: lastPlace, onStateChange: remember });
