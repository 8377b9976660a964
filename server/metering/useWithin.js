import { groupBy } from '../support/collections.js';
import { loadDays } from './meterDays.js';
import { loadStates } from './meterStates.js';
import { unpackSlots } from './slots.js';
import { spreadOverDays } from './spreadOverDays.js';
import { Timeline } from './timeline.js';

/** A window as the whole local days inside it, and the parts of days at its ends. */
function divide({ meter, from, to }) {
  const { calendar } = meter.site;
  const firstDay = calendar.dayOf(from - 1) + 1;
  const endDay = calendar.dayOf(to);
  if (firstDay > endDay) return { firstDay, endDay: firstDay, head: { from, to } };
  const head = { from, to: calendar.startOfDay(firstDay) };
  const tail = { from: calendar.startOfDay(endDay), to };
  return { firstDay, endDay, head, tail };
}

const isEmpty = (part) => !part || part.from >= part.to;

/**
 * For each `{meter, from, to}`, the day rows of exactly that window. A day that it cuts is derived
 * from the readings themselves, so the windows on either side of a cut add up to the whole day.
 */
export async function loadUseWithin(db, windows, loadWholeDays = loadDays) {
  const divided = windows.map((window) => ({ meter: window.meter, ...divide(window), rows: [] }));

  const withWholeDays = divided.filter(({ firstDay, endDay }) => firstDay < endDay);
  for (const group of groupBy(
    withWholeDays,
    (each) => `${each.firstDay} ${each.endDay}`,
  ).values()) {
    const meters = [...new Set(group.map(({ meter }) => meter))];
    const days = await loadWholeDays(db, meters, group[0].firstDay, group[0].endDay);
    for (const each of group) each.rows = days.get(each.meter.id);
  }

  const cut = divided.filter(({ head, tail }) => !isEmpty(head) || !isEmpty(tail));
  const states = await loadStates(db, { meterIds: [...new Set(cut.map(({ meter }) => meter.id))] });
  for (const each of cut) {
    const { meter } = each;
    const rowsOf = async (part) => {
      if (isEmpty(part) || !states.has(meter.id)) return [];
      const measures = await new Timeline(db, meter, states.get(meter.id)).measures(part);
      return spreadOverDays(meter, measures, part)
        .filter((row) => row.knownSlots > 0)
        .map(unpackSlots);
    };
    each.rows = [...(await rowsOf(each.head)), ...each.rows, ...(await rowsOf(each.tail))];
  }
  return divided.map(({ rows }) => rows);
}
