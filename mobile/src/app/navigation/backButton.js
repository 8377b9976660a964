/** Stack options for the way back. A phone has the system's own. */
export const backButton = () => ({
  headerBackButtonDisplayMode: 'minimal',
  // Its jump back by several screens would pass by a form's question about unsaved changes.
  headerBackButtonMenuEnabled: false,
});
