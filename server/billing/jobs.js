import { MINUTE } from '../support/calendar.js';
import { repeat } from '../support/repeat.js';
import { draftLastMonth } from './automaticDraft.js';

export const startBillingJobs = (platform) =>
  repeat(platform, { name: 'Automatic draft', everyMs: MINUTE }, draftLastMonth);
