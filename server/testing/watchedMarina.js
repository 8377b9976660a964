import assert from 'node:assert/strict';
import { createEvaluator } from '../alarms/jobs.js';
import { MINUTE, toIso } from '../support/calendar.js';
import { HIGH_LOAD } from './alarmScenes.cjs';
import { meterAt } from './harbour.js';
import { testApi } from './testApi.js';

export const marinaWith = (meters, ref = 'harbour') => ({
  organisation: { ref, name: 'Harbour Estates', currency: 'GBP' },
  sites: [{ ref: 'north', name: 'North Marina', type: 'marina', timeZone: 'Europe/London' }],
  tenants: [
    { ref: 'ann', name: 'Ann Example', email: 'ann@tenants.example' },
    { ref: 'bob', name: 'Bob Example' },
  ],
  meters,
});

/** A marina on the real server, with short ways to feed it readings, pass time and see alarms. */
export async function watchedMarina(t, { meters = [meterAt('A')], ...options } = {}) {
  const api = await testApi(t, options);
  const { platform } = api;
  const org = await api.setUp(marinaWith(meters));
  const operator = await org.operator();
  const gateway = await org.gateway('north');
  const evaluate = createEvaluator(platform);

  /** Each reading may say how many minutes `ago` it was taken. */
  async function send(...readings) {
    const timed = readings.map(({ ago = 0, serial = 'A', ...values }) => ({
      serial,
      [values.minutes ? 'start' : 'at']: toIso(platform.now() - ago * MINUTE),
      ...values,
    }));
    const { body } = await gateway.post('/ingest', { readings: timed });
    assert.deepEqual(body.rejected, []);
  }

  const ruleFor = async ({ serial = 'A', ...fields } = {}) => {
    const meter = await org.meter(serial);
    return {
      ...HIGH_LOAD,
      scopeId: fields.scopeType === 'site' ? meter.siteId : meter.id,
      enabled: true,
      ...fields,
    };
  };

  const alarms = async () => (await operator.get('/alarms?limit=500')).body.items;

  return {
    ...api,
    org,
    operator,
    send,
    ruleFor,
    alarms,
    evaluate,
    addRule: async (fields) => (await operator.post('/alarm-rules', await ruleFor(fields))).body,
    /** Moves the clock on, sends any readings, runs a round, and gives the alarms' states. */
    async after(minutes, ...readings) {
      platform.clock.advance(minutes * MINUTE);
      if (readings.length > 0) await send(...readings);
      await evaluate();
      return (await alarms()).map((alarm) => alarm.state);
    },
    noticesOf: async (person) => (await person.get('/notices')).body.items,
  };
}
