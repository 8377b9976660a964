/** A billing run moves through these in order, and never back. */
export const RUN_STATUSES = ['draft', 'reviewed', 'published', 'sent'];

export const RUN_STEPS = {
  approve: { from: 'draft', to: 'reviewed' },
  publish: { from: 'reviewed', to: 'published' },
  send: { from: 'published', to: 'sent' },
};

/** 'approve', 'publish' or 'send'; null once the run is sent. */
export const nextStep = (status) =>
  Object.keys(RUN_STEPS).find((step) => RUN_STEPS[step].from === status) ?? null;

/** Whether a bill in this status has its number, and its tenant may see it. */
export const isIssued = (status) => status === 'published' || status === 'sent';
