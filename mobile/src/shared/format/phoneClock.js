import { formatDay, formatTime } from '@emc/rules/formatDates';
import { countOf } from '@emc/rules/formatNumbers';

const MINUTE = 60_000;

const onPhoneClock = (ms) => new Date(ms - new Date(ms).getTimezoneOffset() * MINUTE).toISOString();

/** An instant on the phone's own clock: "14:05", or "14:05 on 3 Jan" when it was not today. */
export function formatClock(ms, now = Date.now()) {
  const then = onPhoneClock(ms);
  const isToday = then.slice(0, 10) === onPhoneClock(now).slice(0, 10);
  return isToday ? formatTime(then) : `${formatTime(then)} on ${formatDay(then)}`;
}

export function formatDuration(ms) {
  const minutes = Math.floor(ms / MINUTE);
  if (minutes < 1) return `${Math.max(0, Math.floor(ms / 1000))} s`;
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : countOf(Math.floor(hours / 24), 'day');
}

export function formatAgo(instant, now = Date.now()) {
  const age = now - new Date(instant).getTime();
  return age < MINUTE ? 'just now' : `${formatDuration(age)} ago`;
}
