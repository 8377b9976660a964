// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardSafe } from 'react';
