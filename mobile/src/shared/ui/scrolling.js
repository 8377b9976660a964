export const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
};
