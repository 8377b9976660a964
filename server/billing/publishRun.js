import { sql } from 'kysely';
import { calendarOf, dateOfDay } from '../support/calendar.js';
import { takeStep, updateRun } from './runs.js';
import { billNumber } from './wording.js';

async function nextSequence(trx, organisation) {
  const { last } = await trx
    .selectFrom('bills')
    .select(({ fn }) => fn.max('sequence').as('last'))
    .where('orgId', '=', organisation.id)
    .executeTakeFirstOrThrow();
  return last === null ? organisation.firstNumber : last + 1;
}

function numberBills(trx, runId, first) {
  const ranked = trx
    .selectFrom('bills')
    .select(['id', sql`row_number() over (order by "position") - 1`.as('rank')])
    .where('runId', '=', runId)
    .where('held', '=', 0);
  return trx
    .updateTable('bills')
    .from(ranked.as('ranked'))
    .set((row) => ({ sequence: row('ranked.rank', '+', first) }))
    .whereRef('bills.id', '=', 'ranked.id')
    .execute();
}

/** Numbers and dates every bill that is not held, which shows it to its tenant. */
export const publishRun = (platform, actor, runId) =>
  takeStep(platform, actor, runId, 'publish', async ({ trx, run }) => {
    const { organisation, sites } = await platform.estates.get(run.orgId, trx);
    const first = await nextSequence(trx, organisation);
    await numberBills(trx, runId, first);

    const [site] = sites.values();
    const today = (site?.calendar ?? calendarOf('UTC')).dayOf(platform.now());
    const { numberPrefix } = organisation;
    await updateRun(trx, runId, {
      numberPrefix,
      issuedOn: dateOfDay(today),
      dueOn: dateOfDay(today + JSON.parse(run.issuer).paymentDays),
    });

    if (run.billCount === 0) return 'Published, with no bills';
    const numbers = [first, first + run.billCount - 1].map((each) =>
      billNumber(numberPrefix, each),
    );
    return `Published ${[...new Set(numbers)].join(' to ')}`;
  });
