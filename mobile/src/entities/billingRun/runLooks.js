import { countOf } from '../../shared/format';

export const RUN_LOOKS = {
  draft: { label: 'Draft', tone: 'warning', icon: 'create' },
  reviewed: { label: 'Reviewed', tone: 'brand', icon: 'shield-checkmark' },
  published: { label: 'Published', tone: 'brand', icon: 'eye' },
  sent: { label: 'Sent', tone: 'good', icon: 'paper-plane' },
};

export const openCheckCount = (run) =>
  run.status === 'draft' ? run.openBlockers + run.openWarnings : 0;

export const billCounts = (run) => [
  countOf(run.billCount, 'bill'),
  run.heldCount > 0 && `${run.heldCount} held`,
];
