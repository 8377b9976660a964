import { MINUTE } from '../support/calendar.js';
import { Arrivals } from './arrivals.js';
import { problemWith } from './checkReading.js';
import { rememberingParser } from './parseInstant.js';

// A class, because literals whose numbers are now whole and now not can run ten times slower.
class Reading {
  constructor({ register, power, start, minutes, value }, instant) {
    const isInterval = start != null;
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

function take(arrival, sent, instant, now) {
  const reading = new Reading(sent, instant);
  const reason = problemWith(reading, now);
  if (!reason) arrival.add(reading);
  return reason;
}

function takeBlock(arrival, sent, first, { now, index, rejected }) {
  const { start, minutes } = sent;
  const name = sent.values == null ? 'registers' : 'values';
  sent[name].forEach((item, position) => {
    if (item === null) return;
    const one = name === 'values' ? { start, minutes, value: item } : { register: item };
    const reason = take(arrival, one, first + position * minutes * MINUTE, now);
    if (reason) rejected.push({ index, reason: `${name}[${position}]: ${reason}` });
  });
}

/** Sorts what a site's gateway sent into good `arrivals`, and the `rejected` with their reasons. */
export function sortOut(sentReadings, { metersBySerial, site, now }) {
  const instantOf = rememberingParser();
  const arrivals = new Arrivals();
  const bySerial = new Map();
  const rejected = [];
  for (let index = 0; index < sentReadings.length; index += 1) {
    const sent = sentReadings[index];
    let arrival = bySerial.get(sent?.serial);
    if (!arrival && metersBySerial.has(sent?.serial)) {
      bySerial.set(sent.serial, (arrival = arrivals.of(metersBySerial.get(sent.serial))));
    }
    const isBlock = listOf(sent) != null;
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
