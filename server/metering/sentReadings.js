import { MINUTE } from '../support/calendar.js';
import { Arrivals } from './arrivals.js';
import { problemWith } from './checkReading.js';
import { rememberingParser } from './parseInstant.js';

// A class, because literals whose numbers are now whole and now not can run ten times slower.
class Reading {
  constructor(meter, { register, power, start, minutes, value }, instant) {
    const isInterval = start != null;
    this.meter = meter;
    this.at = isInterval ? null : instant;
    this.register = register;
    this.power = power;
    this.start = isInterval ? instant : null;
    this.duration = isInterval && typeof minutes === 'number' ? minutes * MINUTE : null;
    this.value = value;
  }
}

/** The list of a block: a meter's readings at even steps, which share one serial and first time. */
const listOf = (sent) => sent?.values ?? sent?.registers;

export const countOf = (sent) => (Array.isArray(listOf(sent)) ? listOf(sent).length || 1 : 1);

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

/** Sorts what a site's gateway sent into good `arrivals`, and the `rejected` with their reasons. */
export function sortOut(sentReadings, { metersBySerial, site, now }) {
  const instantOf = rememberingParser();
  const arrivals = new Arrivals();
  const rejected = [];

  function take(meter, sent, instant) {
    const reading = new Reading(meter, sent, instant);
    const reason = problemWith(reading, now);
    if (!reason) arrivals.add(reading);
    return reason;
  }

  function takeBlock(meter, sent, first, index) {
    const { start, minutes } = sent;
    const name = sent.values == null ? 'registers' : 'values';
    sent[name].forEach((item, position) => {
      if (item === null) return;
      const one = name === 'values' ? { start, minutes, value: item } : { register: item };
      const reason = take(meter, one, first + position * minutes * MINUTE);
      if (reason) rejected.push({ index, reason: `${name}[${position}]: ${reason}` });
    });
  }

  for (let index = 0; index < sentReadings.length; index += 1) {
    const sent = sentReadings[index];
    const meter = metersBySerial.get(sent?.serial);
    const isBlock = listOf(sent) != null;
    let reason = problemWithSender(sent, meter, site) ?? (isBlock ? problemWithBlock(sent) : null);
    if (!reason) {
      const instant = instantOf(sent.start ?? sent.at);
      if (isBlock) takeBlock(meter, sent, instant, index);
      else reason = take(meter, sent, instant);
    }
    if (reason) rejected.push({ index, reason });
  }
  return { arrivals, rejected };
}
