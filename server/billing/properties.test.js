import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { HOUR, MINUTE, toIso } from '../support/calendar.js';
import { billingSite, energy, fixed, meter, ok, stay, tariff } from './testing/billingSite.js';

const TENANTS = ['ann', 'bob', 'cat'];
const decimal = (min, max, scale) => fc.integer({ min, max }).map((whole) => whole / scale);
const sum = (values) => values.reduce((total, value) => total.plus(value), new Big(0));
const toCent = (value) => value.round(2, Big.roundHalfUp).toNumber() + 0;

const forAll = (numRuns, arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 2024, numRuns, endOnFailure: true });

// March 2024 in London has a 23-hour day.
const MARCH_1 = Date.parse('2024-03-01T00:00Z');
const MARCH_MINUTES = 743 * 60;

/** Stays and vacancies one after another, changing at any minute of March. */
const occupancy = fc
  .uniqueArray(fc.tuple(fc.nat(MARCH_MINUTES - 1), fc.constantFrom(...TENANTS, null)), {
    minLength: 1,
    maxLength: 7,
    selector: ([minute]) => minute,
  })
  .map((moves) =>
    moves.map(([minute, tenant]) => [MARCH_1 + minute * MINUTE, tenant]).sort(([a], [b]) => a - b),
  )
  .map((moves) =>
    moves.flatMap(([at, tenant], index) =>
      tenant ? stay(tenant, toIso(at), toIso(moves[index + 1]?.[0]) ?? undefined) : [],
    ),
  );

const steps = fc.array(decimal(50_000, 900_000, 1000), { minLength: 30, maxLength: 30 });

async function sendRegisters(site, uses) {
  const registers = uses.map((_, index) => sum(uses.slice(0, index)).toNumber());
  await site.registers('E-1', '2024-02-28T05:07Z', registers, 29 * HOUR);
}

test('the stays and vacant time on a meter add up to the meter', () =>
  forAll(12, fc.tuple(occupancy, steps), async ([stays, uses]) => {
    const site = await billingSite({
      timeZone: 'Europe/London',
      meters: [meter('E-1', stays, { multiplier: 40 })],
    });
    await sendRegisters(site, uses);
    const run = await site.draft('2024-03');
    const billed = (await site.billsOf(run)).flatMap((bill) =>
      bill.lines.map((line) => line.quantity),
    );
    const vacant = run.checks
      .find((check) => check.kind === 'vacant_use')
      ?.message.match(/measured (\S+)/)[1];
    const { id } = await site.org.meter('E-1');
    const whole = ok(
      await site.operator.get(
        `/readings?meterId=${id}&interval=month&from=2024-03-01&to=2024-03-31`,
      ),
    );

    const lost = sum([...billed, vacant?.replaceAll(',', '') ?? 0])
      .minus(whole.total)
      .abs();
    assert.ok(lost.lte(0.0005 * (billed.length + 2)), `${lost} is more than printing rounds away`);
  }));

const price = decimal(-20_000, 900_000, 100_000);
const evenings = [{ from: '17:00', to: '01:30' }];
const charge = fc.oneof(
  price.map(energy),
  fc.tuple(price, fc.constantFrom('day', 'month')).map((given) => fixed(...given)),
  price.map((each) => ({ type: 'demand', price: each })),
  fc.tuple(price, price).map(([first, rest]) => ({
    type: 'tiered',
    tiers: [{ upTo: 777.7, price: first }, { price: rest }],
  })),
  fc.tuple(price, price).map(([late, rest]) => ({
    type: 'timeOfUse',
    bands: [
      { name: 'Late', price: late, when: evenings },
      { name: 'Rest', price: rest },
    ],
  })),
);
const versionFrom = (from) =>
  fc.record({
    from: fc.constant(from),
    taxRate: fc.constantFrom(0, 0.05, 0.075, 0.19),
    charges: fc.array(charge, { minLength: 1, maxLength: 4 }),
  });
const anyMonth = fc.tuple(occupancy, steps, versionFrom('2024-01-01'), versionFrom('2024-03-12'));

async function billsFor([stays, uses, ...versions]) {
  const site = await billingSite({
    timeZone: 'Europe/London',
    tariffs: [tariff(...versions)],
    meters: [meter('E-1', stays)],
  });
  await sendRegisters(site, uses);
  const run = await site.draft('2024-03');
  return { site, run, bills: await site.billsOf(run) };
}

test('every line is quantity × price', () =>
  forAll(12, anyMonth, async (given) => {
    const { bills } = await billsFor(given);
    for (const { quantity, unitPrice, amount } of bills.flatMap((bill) => bill.lines)) {
      assert.equal(amount, toCent(new Big(quantity).times(unitPrice)));
    }
  }));

test("the total is the sum of the lines, and the next bill's reasons sum to its change", () =>
  forAll(10, anyMonth, async (given) => {
    const { site, run, bills } = await billsFor(given);
    assert.equal(run.total, toCent(sum(bills.map((bill) => bill.total))));
    for (const { lines, total } of bills)
      assert.equal(total, toCent(sum(lines.map((line) => line.amount))));

    await site.publish(run);
    for (const { id } of await site.billsOf(await site.draft('2024-04'))) {
      const { change, reasons } = ok(await site.operator.get(`/bills/${id}`)).comparison;
      assert.equal(change, toCent(sum(reasons.map((reason) => reason.amount))));
    }
  }));

const PERIODS = ['2024-01', '2024-02', '2024-03', '2024-04'];
const period = fc.constantFrom(...PERIODS);
const happening = fc.oneof(
  fc.record({ read: period, day: fc.constantFrom('05', '25'), used: fc.nat(60) }),
  fc.record({ multiplier: fc.integer({ min: 1, max: 3 }) }),
  fc.record({ tenant: fc.constantFrom(...TENANTS) }),
  fc.record({ draft: period }),
  { weight: 2, arbitrary: fc.record({ approve: period, hold: fc.boolean() }) },
);

/** Approves whatever draft is there, however old. A stale one is refused, and that is right. */
async function approveAsItStands(site, drafts, { approve, hold }) {
  let run = await site.reload(drafts.get(approve) ?? (await site.draft(approve)));
  if (run.status !== 'draft') return;
  if (hold) run = ok(await site.call(run, `bills/${(await site.billsOf(run))[0].id}/hold`));
  assert.equal((await site.tryApprove(run)).status, run.stale ? 409 : 200);
}

test('late data is billed exactly once, whatever the order of changes, holds and approvals', () =>
  forAll(14, fc.array(happening, { minLength: 12, maxLength: 24 }), async (happenings) => {
    const stays = (tenant) => [stay('ann', '2024-01-01', '2024-02-14'), stay(tenant, '2024-02-15')];
    const site = await billingSite({ charges: [energy(1)], meters: [meter('E-1', stays('bob'))] });
    const truth = { multiplier: 1, tenant: 'bob', days: new Map() };
    const drafts = new Map();
    for (const each of happenings) {
      if (each.read) {
        truth.days.set(`${each.read}-${each.day}`, each.used);
        await site.daily('E-1', `${each.read}-${each.day}`, [each.used]);
      } else if (each.draft) {
        drafts.set(each.draft, await site.draft(each.draft));
      } else if (each.approve) {
        await approveAsItStands(site, drafts, each);
      } else {
        const { tenant, multiplier } = Object.assign(truth, each);
        await site.change({ meters: [meter('E-1', stays(tenant), { multiplier })] });
      }
    }

    const unbilled = { ann: 0, bob: 0, cat: 0 };
    for (const [date, used] of truth.days) {
      unbilled[date < '2024-02-15' ? 'ann' : truth.tenant] += used * truth.multiplier;
    }
    for (const each of [...PERIODS, '2024-05']) {
      const run = await site.draft(each);
      if (run.status === 'draft') ok(await site.tryApprove(run));
      for (const bill of await site.billsOf(run)) {
        if (!bill.held) unbilled[bill.tenantName.slice(-3)] -= bill.total;
      }
    }
    assert.deepEqual(unbilled, { ann: 0, bob: 0, cat: 0 });
  }));
