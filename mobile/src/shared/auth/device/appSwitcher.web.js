export { Fragment as AboveEverything } from 'react';

export const hideFromAppSwitcher = () => undefined;
