import assert from 'node:assert/strict';
import { after } from 'node:test';
import { calendarOf, DAY, dayOfDate, MINUTE } from '../../support/calendar.js';
import { meterAt } from '../../testing/harbour.js';
import { testApi } from '../../testing/testApi.js';

export const energy = (price) => ({ type: 'energy', name: 'Electricity', price });
export const fixed = (price, per = 'month') => ({ type: 'fixed', price, per });
export const version = (charges, more) => ({ from: '2019-01-01', charges, ...more });
export const tariff = (...versions) => ({ ref: 'standard', versions });
export const stay = (tenant, from = '2024-01-01', to) => ({ tenant, tariff: 'standard', from, to });

export const meter = (serial, occupancy, more) => meterAt(serial, { occupancy, ...more });

/** The body of an answer that must have succeeded. */
export function ok({ status, body }) {
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

export const refusal = ({ status, body }) => `${status} ${body.code}`;
export const figures = (bill) =>
  bill.lines.map((line) => [line.quantity, line.unitPrice, line.amount]);
export const kindsOf = (run) => run.checks.map((check) => check.kind);

function readingsSender(gateway, calendar) {
  async function send(readings) {
    assert.deepEqual(ok(await gateway.post('/ingest', { readings })).rejected, []);
  }
  const interval = (serial, start, length, value) => {
    return { serial, start: new Date(start).toISOString(), minutes: length / MINUTE, value };
  };
  return {
    /** One interval for each local day from `date`. A null value is left out. */
    daily: (serial, date, values) =>
      send(
        values.flatMap((value, index) => {
          const [start, end] = [0, 1].map((n) => calendar.startOfDay(dayOfDate(date) + index + n));
          return value === null ? [] : interval(serial, start, end - start, value);
        }),
      ),
    intervals: (serial, from, minutes, values) =>
      send(
        values.map((value, index) =>
          interval(serial, Date.parse(from) + index * minutes * MINUTE, minutes * MINUTE, value),
        ),
      ),
    /** Reads `every` ms apart. A null value is left out. */
    registers: (serial, from, values, every = DAY) =>
      send(
        values.flatMap((register, index) => {
          const at = new Date(Date.parse(from) + index * every).toISOString();
          return register === null ? [] : { serial, at, register };
        }),
      ),
  };
}

function operatorSteps(operator) {
  const call = (run, path, body) => operator.post(`/billing-runs/${run.id}/${path}`, body);
  const draft = async (period) => ok(await operator.post('/billing-runs', { period }));
  const tryApprove = (run) =>
    call(run, 'approve', { version: run.version, acknowledge: run.checks.map(({ id }) => id) });
  const billsOf = async (run, query = '') =>
    ok(await operator.get(`/billing-runs/${run.id}/bills?${query}`)).items;
  const publish = async (run) => ok(await tryApprove(run)) && ok(await call(run, 'publish'));
  return {
    call,
    draft,
    tryApprove,
    publish,
    billsOf,
    reload: async (run) => ok(await operator.get(`/billing-runs/${run.id}`)),
    close: async (period) => publish(await draft(period)),
    totalsOf: async (run) =>
      Object.fromEntries(
        (await billsOf(run)).map((bill) => [bill.tenantName.slice(-3), bill.total]),
      ),
    async billOf(run, tenant = 'ann') {
      const [bill] = await billsOf(run, `search=tenant ${tenant}`);
      return bill && ok(await operator.get(`/bills/${bill.id}`));
    },
  };
}

// Starting a server costs more than most tests, so those of a file share one.
const closers = [];
let sharedApi;
let organisations = 0;
after(() => Promise.all(closers.map((close) => close())));

/**
 * A new organisation on the real API, with tenants ann, bob and cat. Unless told otherwise, ann has
 * E-1 from 2024 at 0.25 a kWh, in UTC. A test that moves the clock brings its own `api`.
 */
export async function billingSite(options = {}) {
  const { timeZone = 'UTC' } = options;
  const ref = `harbour${(organisations += 1)}`;
  const api =
    options.api ?? (await (sharedApi ??= testApi({ after: (close) => closers.push(close) })));
  const org = await api.setUp({
    organisation: { ref, name: 'Harbour Estates', currency: 'GBP', ...options.organisation },
    sites: [{ ref: 'north', name: 'North Marina', type: 'marina', timeZone }],
    tenants: ['ann', 'bob', 'cat'].map((name) => ({ ref: name, name: `Tenant ${name}` })),
    tariffs: options.tariffs ?? [
      tariff(version(options.charges ?? [energy(0.25)], { taxRate: options.taxRate })),
    ],
    meters: options.meters ?? [meter('E-1', [stay('ann')])],
  });
  const operator = await org.operator();
  const senderAt = async (site) => readingsSender(await org.gateway(site), calendarOf(timeZone));
  return {
    api,
    org,
    operator,
    platform: api.platform,
    change: (document) =>
      api.setUp({ ...document, organisation: { ref, ...document.organisation } }),
    senderAt,
    ...(await senderAt('north')),
    ...operatorSteps(operator),
  };
}
