import { countOf, formatMoney, formatPeriod } from '../../shared/format';

const billsAndSum = (run) =>
  `${countOf(run.billCount, 'bill')} totalling ${formatMoney(run.total, run.currency)}`;

const approvalMessage = (run) =>
  [
    `This freezes ${billsAndSum(run)}, and cannot be undone.`,
    run.heldCount > 0 && `${countOf(run.heldCount, 'held bill')} will be carried to a later run.`,
    run.outdated && 'What changed since this draft was calculated will go on a later bill.',
  ]
    .filter(Boolean)
    .join(' ');

export const STEPS = {
  approve: {
    label: 'Approve',
    icon: 'shield-checkmark',
    tone: 'good',
    hint: 'Freezes these figures. Tenants see nothing yet.',
    message: approvalMessage,
    done: 'approved',
  },
  publish: {
    label: 'Publish',
    icon: 'eye',
    tone: 'brand',
    hint: 'Numbers the bills and lets tenants see them.',
    message: (run) =>
      `This numbers ${billsAndSum(run)} and lets tenants see them. A published bill never changes.`,
    done: 'published',
  },
  send: {
    label: 'Send',
    icon: 'paper-plane',
    tone: 'brand',
    hint: 'Tells each tenant that their bill is ready.',
    message: (run) =>
      `This sends ${billsAndSum(run)}: a notice in the app and, where mail is set up, the PDF.`,
    done: 'sent',
  },
};

export function questionBefore(step, run) {
  const { label, tone, message } = STEPS[step];
  const title = `${label} ${formatPeriod(run.period)}?`;
  return { title, message: message(run), confirmLabel: label, tone };
}

/** Send only fills the outbox, so its toast does not claim that anyone was reached. */
export const toastAfter = (step, run) =>
  step === 'send'
    ? `Sending ${countOf(run.billCount, 'bill')}.`
    : `${formatPeriod(run.period)} ${STEPS[step].done}.`;
