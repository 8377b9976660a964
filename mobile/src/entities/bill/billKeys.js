export const billKeys = {
  all: ['bills'],
  own: ['bills', 'own'],
  one: (billId) => ['bills', 'one', billId],
  ofRun: (runId, view) => ['bills', 'ofRun', runId, view],
  // Outside `all`: refreshing the bills must not redraw a PDF that someone is reading.
  pdf: (billId, isFinal) => ['billPdf', billId, { isFinal }],
};
