// Alarms and outages on the small marina, for the app's Jest and browser tests.
const { setTimeout: sleep } = require('node:timers/promises');

const HIGH_LOAD = {
  name: 'High load',
  scopeType: 'meter',
  metric: 'power',
  op: 'gt',
  threshold: 50,
  durationMin: 0,
  severity: 'critical',
};

/** Saves a "High load" rule on the meter: above 50 kW, at once. */
async function addHighLoadRule(standIn, meterId, changes) {
  const operator = await standIn.apiAs('operator');
  return operator.post('/alarm-rules', { ...HIGH_LOAD, scopeId: meterId, ...changes });
}

/** Has the meter send a live power at the stand-in's present time. */
async function sendPower(standIn, serial, power) {
  const { asOf } = await (await standIn.apiAs('operator')).get('/system-health');
  await standIn.storeReadings([{ serial, at: asOf, power }], { live: true });
}

/** Resolves once the platform has queued a notice for `who`, who must already have an account. */
async function noticeQueued(standIn, who) {
  const person = await standIn.apiAs(who);
  while ((await person.get('/notices')).items.length === 0) await sleep(100);
}

/** Silences the meter until its outage is announced, moving the clock past each wait. */
async function causeOutage(standIn, serial) {
  await sendPower(standIn, serial, 1);
  await standIn.advanceClock(16 * 60_000);
  const operator = await standIn.apiAs('operator');
  while ((await operator.get('/alarms?state=active')).items.length === 0) await sleep(100);
  await standIn.advanceClock(10_000);
  await noticeQueued(standIn, 'operator');
}

module.exports = { HIGH_LOAD, addHighLoadRule, causeOutage, noticeQueued, sendPower };
