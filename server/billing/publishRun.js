import { sql } from 'kysely';
import { calendarOf, dateOfDay } from '../support/calendar.js';
import { takeStep, updateRun } from './runs.js';

async function nextSequence(trx, organisation) {
  const { last } = await trx
    .selectFrom('bills')
    .select(({ fn }) => fn.max('sequence').as('last'))
    .where('orgId', '=', organisation.id)
    .executeTakeFirstOrThrow();
  return last === null ? organisation.firstNumber : last + 1;
}

// At least four digits. SQLite and PostgreSQL have no padding function in common.
const DIGITS = sql`case when ranked.sequence < 10000
  then substr(cast(ranked.sequence + 10000 as text), 2) else cast(ranked.sequence as text) end`;

function numberBills(trx, runId, first, prefix) {
  const ranked = trx
    .selectFrom('bills')
    .select([
      'id',
      sql`row_number() over (order by "position") - 1 + cast(${first} as bigint)`.as('sequence'),
    ])
    .where('runId', '=', runId)
    .where('held', '=', 0);
  return trx
    .updateTable('bills')
    .from(ranked.as('ranked'))
    .set({
      sequence: sql`ranked.sequence`,
      number: sql`${prefix} || ${DIGITS}`,
      searchText: sql`"searchText" || ${`\n${prefix.toLowerCase()}`} || ${DIGITS}`,
    })
    .whereRef('bills.id', '=', 'ranked.id')
    .execute();
}

async function describeNumbers(trx, { orgId, billCount }, first) {
  if (billCount === 0) return 'Published, with no bills';
  const ends = await trx
    .selectFrom('bills')
    .select('number')
    .where('orgId', '=', orgId)
    .where('sequence', 'in', [first, first + billCount - 1])
    .orderBy('sequence')
    .execute();
  return `Published ${ends.map((bill) => bill.number).join(' to ')}`;
}

/** Numbers and dates every bill that is not held, which shows it to its tenant. */
export const publishRun = (platform, actor, runId) =>
  takeStep(platform, actor, runId, 'publish', async ({ trx, run }) => {
    const { organisation, sites } = await platform.estates.get(run.orgId, trx);
    const first = await nextSequence(trx, organisation);
    await numberBills(trx, runId, first, organisation.numberPrefix);

    const [site] = sites.values();
    const today = (site?.calendar ?? calendarOf('UTC')).dayOf(platform.now());
    await updateRun(trx, runId, {
      issuedOn: dateOfDay(today),
      dueOn: dateOfDay(today + JSON.parse(run.issuer).paymentDays),
    });
    return describeNumbers(trx, run, first);
  });
