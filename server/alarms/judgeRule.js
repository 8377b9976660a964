import { hasThreshold } from '#rules/alarmUnits';
import { MINUTE } from '../support/calendar.js';

function testOf(rule) {
  if (!hasThreshold(rule)) return (value) => value > 0;
  const { op, threshold } = rule;
  return (value) => value !== null && (op === 'gt' ? value > threshold : value < threshold);
}

/**
 * Whether a rule's condition `holds`, `heldSince` when, and whether its alarm `isDue`. The stored
 * readings are replayed twice: when the condition is first seen, since it may have begun earlier
 * in the same batch, and when the alarm falls due, since it may have broken off between rounds.
 */
export async function judgeRule(rule, { subject, reading, view, isRaised }) {
  const test = testOf(rule);
  if (!test(reading.value)) return { holds: false, heldSince: null, isDue: false };
  if (isRaised || rule.durationMin === 0) return { holds: true, heldSince: null, isDue: !isRaised };

  const from = reading.until - rule.durationMin * MINUTE;
  let { heldSince } = rule;
  if (heldSince === null || heldSince <= from) {
    const { failedAt, since } = await subject.replay(view, from, test);
    if (heldSince === null || failedAt > heldSince) heldSince = since ?? reading.until;
  }
  const isDue = heldSince <= from;
  return { holds: true, heldSince: isDue ? null : heldSince, isDue };
}
