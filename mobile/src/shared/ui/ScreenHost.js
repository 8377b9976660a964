import { createContext } from 'react';

/**
 * What holds the current page: `{kind: 'tab', name}`, `{kind: 'stack', navigation}` or
 * `{kind: 'sheet'}`. Before sign-in nothing does. Reading the navigator's own contexts instead would
 * bring it into the first bundle.
 */
export const ScreenHost = createContext({ kind: 'none' });
