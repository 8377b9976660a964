import { MINUTE } from '../support/calendar.js';
import { Refusal } from '../support/errors.js';
import { Arrivals } from './arrivals.js';
import { MOST_READINGS, problemWithInterval, problemWithRead } from './checkReading.js';
import { rememberingParser } from './parseInstant.js';

/** The list of a block: a meter's readings at even steps, which share one serial and first time. */
const listOf = (sent) => sent?.values ?? sent?.registers;

const tooMany = () =>
  new Refusal(413, 'too_large', `Send at most ${MOST_READINGS} readings a call.`);

function problemWithSender(sent, meter, site) {
  if (typeof sent?.serial !== 'string') return 'it has no serial';
  if (!meter) return 'unknown serial';
  if (meter.site !== site) return "the meter is at another site than this key's";
  const isBothKinds =
    (sent.start ?? sent.values) != null &&
    (sent.at ?? sent.register ?? sent.registers ?? sent.power) != null;
  return isBothKinds ? 'it mixes the fields of a read and of an interval' : null;
}

function problemWithBlock(sent) {
  if (!Array.isArray(listOf(sent))) return 'values or registers is not a list';
  if ((sent.value ?? sent.register ?? sent.power) != null)
    return 'it mixes a list and a single value';
  return Number.isInteger(sent.minutes) && sent.minutes > 0
    ? null
    : 'a list needs minutes, a whole number above 0';
}

function takeInterval(arrival, start, minutes, value, now) {
  const duration = typeof minutes === 'number' ? minutes * MINUTE : NaN;
  const reason = problemWithInterval(start, duration, value, now);
  if (!reason) arrival.addInterval(start, duration, value);
  return reason;
}

function takeRead(arrival, at, register, power, now) {
  const reason = problemWithRead(at, register, power, now);
  if (!reason) arrival.addRead(at, register, power);
  return reason;
}

const take = (arrival, sent, instant, now) =>
  sent.start == null
    ? takeRead(arrival, instant, sent.register, sent.power, now)
    : takeInterval(arrival, instant, sent.minutes, sent.value, now);

function takeBlock(arrival, sent, first, { now, index, rejected }) {
  const { minutes } = sent;
  const name = sent.values == null ? 'registers' : 'values';
  sent[name].forEach((item, position) => {
    if (item === null) return;
    const instant = first + position * minutes * MINUTE;
    const reason =
      name === 'values'
        ? takeInterval(arrival, instant, minutes, item, now)
        : takeRead(arrival, instant, item, null, now);
    if (reason) rejected.push({ index, reason: `${name}[${position}]: ${reason}` });
  });
}

/** Sorts what a site's gateway sent into good `arrivals`, and the `rejected` with their reasons. */
export function sortOut(sentReadings, { metersBySerial, site, now }) {
  const instantOf = rememberingParser();
  const arrivals = new Arrivals();
  const bySerial = new Map();
  const rejected = [];
  let count = 0;
  for (let index = 0; index < sentReadings.length; index += 1) {
    const sent = sentReadings[index];
    let arrival = bySerial.get(sent?.serial);
    if (!arrival && metersBySerial.has(sent?.serial)) {
      bySerial.set(sent.serial, (arrival = arrivals.of(metersBySerial.get(sent.serial))));
    }
    const list = listOf(sent);
    const isBlock = list != null;
    count += Array.isArray(list) ? list.length || 1 : 1;
    if (count > MOST_READINGS) throw tooMany();
    let reason =
      problemWithSender(sent, arrival?.meter, site) ?? (isBlock ? problemWithBlock(sent) : null);
    if (!reason) {
      const instant = instantOf(sent.start ?? sent.at);
      if (isBlock) takeBlock(arrival, sent, instant, { now, index, rejected });
      else reason = take(arrival, sent, instant, now);
    }
    if (reason) rejected.push({ index, reason });
  }
  return { arrivals, rejected };
}
