// The library has none for a browser, and would draw nothing until it had measured.
export const initialMetrics = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
