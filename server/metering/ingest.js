import { dateOfDay, dayOfDate, MINUTE } from '../support/calendar.js';
import { invalid, Refusal } from '../support/errors.js';
import { parseJson } from '../support/parseJson.js';
import { MOST_READINGS, problemWith } from './checkReading.js';
import { storeReadings } from './storeReadings.js';

const ISO_WITH_OFFSET =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:?\d\d)$/i;

/** Epoch milliseconds, or NaN. */
export function parseInstant(text) {
  if (typeof text !== 'string' || !ISO_WITH_OFFSET.test(text)) return NaN;
  const instant = Date.parse(text);
  if (Number.isNaN(instant) || text.slice(8, 10) < '29') return instant;
  // Date.parse takes 30 February for a day in March.
  const date = text.slice(0, 10);
  return dateOfDay(dayOfDate(date)) === date ? instant : NaN;
}

/** The meters in a call mostly share their times, and often one after another. */
function rememberingParser() {
  const known = new Map();
  let lastText;
  let instant = NaN;
  return (text) => {
    if (text === lastText) return instant;
    lastText = text;
    instant = known.get(text);
    if (instant === undefined) known.set(text, (instant = parseInstant(text)));
    return instant;
  };
}

// A class, because literals whose numbers are now whole and now not can run ten times slower.
class Reading {
  constructor(meter, { at, register, power, start, minutes, value }, instantOf) {
    const isInterval = start != null;
    this.meter = meter;
    this.at = isInterval ? null : instantOf(at);
    this.register = register;
    this.power = power;
    this.start = isInterval ? instantOf(start) : null;
    this.duration = isInterval && typeof minutes === 'number' ? minutes * MINUTE : null;
    this.value = value;
  }
}

function problemWithSender(sent, meter, site) {
  if (typeof sent?.serial !== 'string') return 'it has no serial';
  if (!meter) return 'unknown serial';
  if (meter.site !== site) return "the meter is at another site than this key's";
  const isBothKinds = sent.start != null && (sent.at ?? sent.register ?? sent.power) != null;
  return isBothKinds ? 'it mixes the fields of a read and of an interval' : null;
}

function readingsIn(body) {
  const readings = parseJson(body)?.readings;
  if (!Array.isArray(readings)) throw invalid('Send JSON with a list named "readings".');
  if (readings.length <= MOST_READINGS) return readings;
  throw new Refusal(413, 'too_large', `Send at most ${MOST_READINGS} readings a call.`);
}

function sortOut(sentReadings, { metersBySerial }, site, now) {
  const instantOf = rememberingParser();
  const readings = [];
  const rejected = [];
  for (let index = 0; index < sentReadings.length; index += 1) {
    const sent = sentReadings[index];
    const meter = metersBySerial.get(sent?.serial);
    const senderProblem = problemWithSender(sent, meter, site);
    const reading = senderProblem ? null : new Reading(meter, sent, instantOf);
    const reason = senderProblem ?? problemWith(reading, now);
    if (reason) rejected.push({ index, reason });
    else readings.push(reading);
  }
  return { readings, rejected };
}

/** Stores a gateway's good readings, and says what is wrong with each of the others. */
export async function ingest(platform, { orgId, siteId }, body) {
  const estate = await platform.estates.get(orgId);
  const site = estate.sites.get(siteId);
  const { readings, rejected } = sortOut(readingsIn(body), estate, site, platform.now());
  return { ...(await storeReadings(platform, readings, { live: true })), rejected };
}
