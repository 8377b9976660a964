import { instantIn } from '../estate/localTime.js';
import { recordEvents } from '../events/recordEvents.js';
import { MINUTE } from '../support/calendar.js';
import { invalid } from '../support/errors.js';
import { problemWith } from './checkReading.js';
import { storeReadings } from './storeReadings.js';

/** Stores a register read that an operator took by eye, and notes who entered it. */
export async function recordHandRead(platform, actor, meter, { at, register }) {
  const now = platform.now();
  // To the minute, so that the same time can be typed again to correct it.
  const reading = { meter, at: at ? instantIn(meter.site, at) : now - (now % MINUTE), register };
  const problem = problemWith(reading, now);
  if (problem) throw invalid(`This read cannot be stored: ${problem}.`);
  await storeReadings(platform, [reading], {
    alongside: (trx) =>
      recordEvents(trx, [
        {
          meter,
          type: 'hand_read',
          message: `${actor.name} entered a read of ${register} ${meter.unit} for ${meter.name}.`,
          at: reading.at,
        },
      ]),
  });
  return { at: meter.site.calendar.isoAt(reading.at), register };
}
