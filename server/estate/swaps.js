import { insertRows } from '../db/bulk.js';
import { problemWith } from '../metering/checkReading.js';
import { rebuildMeters } from '../metering/rebuildMeters.js';
import { invalid, notFound } from '../support/errors.js';
import { editEstate, found } from './editEstate.js';
import { instantIn, typedInstant } from './localTime.js';

export const swapView = (meter, { at, closing, opening }) => ({
  id: `${at}`,
  at: meter.site.calendar.isoAt(at),
  closing,
  opening,
});

/** A swap at the same moment as an earlier one corrects its figures. */
export const recordSwap = (platform, actor, meterId, { at: time, closing, opening }) =>
  editEstate(platform, actor, async ({ trx, estate, record }) => {
    const meter = found(estate.meters, meterId, 'Meter');
    const at = instantIn(meter.site, time);
    const problem = problemWith({ at, register: closing }, platform.now());
    if (problem) throw invalid(`This swap cannot be recorded: ${problem}.`);
    const swap = { orgId: meter.orgId, meterId, at, closing, opening };
    await insertRows(trx, 'meterSwaps', [swap], { replaceOn: ['meterId', 'at'] });
    meter.swaps = [...meter.swaps.filter((one) => one.at !== at), swap].sort((a, b) => a.at - b.at);
    await rebuildMeters(trx, [meter]);
    const reads = `closing at ${closing} and opening at ${opening} ${meter.unit}`;
    const when = typedInstant(meter.site, at);
    await record(meter, 'swap', `recorded a swap of ${meter.name} on ${when}, ${reads}`);
    return swapView(meter, swap);
  });

export const removeSwap = (platform, actor, meterId, swapId) =>
  editEstate(platform, actor, async ({ trx, estate, record }) => {
    const meter = found(estate.meters, meterId, 'Meter');
    const swap = meter.swaps.find(({ at }) => `${at}` === swapId);
    if (!swap) throw notFound('Swap');
    await trx
      .deleteFrom('meterSwaps')
      .where('meterId', '=', meterId)
      .where('at', '=', swap.at)
      .execute();
    meter.swaps = meter.swaps.filter((other) => other !== swap);
    await rebuildMeters(trx, [meter]);
    const when = typedInstant(meter.site, swap.at);
    await record(meter, 'swap', `removed the swap of ${meter.name} on ${when}`);
  });
