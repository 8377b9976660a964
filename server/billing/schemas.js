import { ENTRY_KINDS, LONGEST_REASON } from '#rules/billEntry';
import { CHECK_KINDS } from '#rules/checkKinds';
import { RUN_STATUSES } from '#rules/runStates';
import {
  arrayOf,
  boolean,
  id,
  integer,
  nullable,
  number,
  object,
  oneOf,
  text,
  timestamp,
  typed,
} from '../http/schemas.js';
import { OUTCOMES } from '../notices/deliveryReport.js';

const maybeText = nullable(text);
const maybeNumber = nullable(number);

export const checkKind = oneOf(Object.keys(CHECK_KINDS));
export const ids = arrayOf(id, { maxItems: 100_000 });

const runFields = {
  id: text,
  period: text,
  status: oneOf(RUN_STATUSES),
  version: integer,
  currency: text,
  total: number,
  billCount: integer,
  heldCount: integer,
  previousTotal: maybeNumber,
  openBlockers: integer,
  openWarnings: integer,
  calculatedAt: timestamp,
};

export const runSummary = object(runFields);

export const run = object({
  ...runFields,
  monthEnded: boolean,
  stale: { ...boolean, description: 'Another run has claimed an adjustment: recalculate first' },
  outdated: { ...boolean, description: 'Readings or terms have changed since the calculation' },
  checks: arrayOf(
    object({
      id: text,
      severity: oneOf(['blocker', 'warning']),
      kind: checkKind,
      message: text,
      meterId: maybeText,
      billId: maybeText,
      tenantName: maybeText,
      held: boolean,
      acknowledgedBy: maybeText,
      acknowledgedAt: nullable(timestamp),
    }),
  ),
  history: arrayOf(object({ action: text, by: maybeText, at: timestamp, message: text })),
  delivery: nullable(
    object(Object.fromEntries([...OUTCOMES, 'retryable'].map((count) => [count, integer]))),
  ),
});

const billFields = {
  id: text,
  runId: text,
  tenantId: text,
  tenantName: text,
  period: text,
  status: oneOf([...RUN_STATUSES, 'held']),
  held: boolean,
  number: maybeText,
  issuedOn: maybeText,
  dueOn: maybeText,
  currency: text,
  subtotal: number,
  tax: number,
  total: number,
  previousTotal: maybeNumber,
  change: maybeNumber,
  kinds: arrayOf(text),
  pdfUrl: text,
  lines: arrayOf(
    object({
      kind: text,
      description: text,
      quantity: number,
      unit: text,
      unitPrice: number,
      amount: number,
      taxRate: number,
      stayIndex: nullable(integer),
      meterId: maybeText,
      note: maybeText,
      entryId: maybeText,
    }),
  ),
};

export const billSummary = object(billFields);

const stay = object({
  meterId: text,
  serial: text,
  name: text,
  kind: text,
  unit: text,
  direction: text,
  siteName: text,
  place: text,
  from: timestamp,
  to: timestamp,
  firstDay: text,
  lastDay: text,
  days: number,
  multiplier: number,
  opening: maybeNumber,
  closing: maybeNumber,
  swaps: arrayOf(object({ at: timestamp, closing: number, opening: number })),
  reset: boolean,
  wrappedAt: { ...maybeNumber, description: 'Where the register went on from zero, if it did' },
  used: number,
  estimated: number,
  missingHours: number,
  daily: arrayOf(maybeNumber),
  estimatedDays: arrayOf(integer),
});

const party = { name: text, address: maybeText, taxId: maybeText };

export const bill = object({
  ...billFields,
  issuer: object({ ...party, contact: maybeText, howToPay: maybeText, paymentDays: integer }),
  recipient: object({ ...party, ref: text, email: maybeText }),
  stays: arrayOf(stay),
  comparison: nullable(
    object({
      billId: text,
      period: text,
      total: number,
      change: number,
      reasons: arrayOf(object({ kind: text, amount: number, message: text })),
    }),
  ),
});

export const delivery = object({
  billId: text,
  tenantId: text,
  tenantName: text,
  number: text,
  outcome: oneOf(OUTCOMES),
  retryable: boolean,
  deliveries: arrayOf(
    object({ channel: text, to: maybeText, state: text, detail: text, at: nullable(timestamp) }),
  ),
});

export const entry = object(
  {
    kind: oneOf(ENTRY_KINDS),
    amount: { ...number, description: 'Above zero, before tax' },
    reason: typed(LONGEST_REASON, 0),
    taxRate: { ...number, description: 'A fraction, such as 0.2' },
    key: { ...id, description: 'Any unique text; a repeat with the same key adds nothing' },
  },
  ['kind', 'amount', 'reason'],
);
