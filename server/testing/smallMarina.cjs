// A marina whose figures can be worked out in the head, for the app's Jest and browser tests.
const HOUR = 3_600_000;
const FIRST_READING = Date.parse('2026-02-01T00:00:00Z');
const MARCH = Date.parse('2026-03-01T00:00:00Z');

/** Noon on the 11th: ten and a half days, or 252 hours, into March. */
const NOW = '2026-03-11T12:00:00Z';

// Each meter's use in every hour of February, then of March.
const METERS = [
  { serial: 'E-1', name: 'Chandlery power', tenant: 'chandlery', hourly: [1, 1.5] },
  { serial: 'E-2', name: 'Cafe kitchen', tenant: 'cafe', hourly: [4, 3] },
  { serial: 'E-3', name: 'Cafe terrace', tenant: 'cafe', hourly: [1000, 1000], unit: 'Wh' },
  { serial: 'W-1', name: 'Cafe water', tenant: 'cafe', hourly: [0.1, 0.1], kind: 'water' },
];

const CHARGES = [{ type: 'energy', name: 'Use', price: 0.25 }];

const DOCUMENT = {
  organisation: { ref: 'harbour', name: 'Harbour Estates', currency: 'GBP' },
  sites: [{ ref: 'north', name: 'North Marina', type: 'marina', timeZone: 'Europe/London' }],
  tenants: [
    { ref: 'chandlery', name: 'The Chandlery' },
    { ref: 'cafe', name: 'Quay Cafe' },
    { ref: 'newcomer', name: 'Newcomer' },
  ],
  tariffs: [{ ref: 'standard', versions: [{ from: '2026-01-01', charges: CHARGES }] }],
  meters: METERS.map(({ tenant, hourly, ...meter }) => ({
    site: 'north',
    building: 'Quay',
    floor: 'Ground',
    kind: 'electric',
    unit: meter.kind === 'water' ? 'm3' : 'kWh',
    occupancy: [{ tenant, tariff: 'standard', from: '2026-02-01' }],
    ...meter,
  })),
};

function readingsOf({ serial, hourly: [february, march] }) {
  return Array.from({ length: (Date.parse(NOW) - FIRST_READING) / HOUR }, (_, hour) => {
    const start = FIRST_READING + hour * HOUR;
    return { serial, start, minutes: 60, value: start < MARCH ? february : march };
  });
}

/** Empties the stand-in and fills it, with February's run in draft. Gives the ids. */
async function seedSmallMarina(standIn, settings) {
  await standIn.reset({ now: NOW, settings });
  const ids = await standIn.setUp(DOCUMENT);
  await standIn.storeReadings(METERS.flatMap(readingsOf));
  const operator = await standIn.apiAs('operator');
  const run = await operator.post('/billing-runs', { period: '2026-02' });
  return { ...ids, run };
}

/** Takes the run as far as published. */
async function publishRun(standIn, { id, version, checks }) {
  const operator = await standIn.apiAs('operator');
  const acknowledge = checks.map((check) => check.id);
  await operator.post(`/billing-runs/${id}/approve`, { version, acknowledge });
  await operator.post(`/billing-runs/${id}/publish`);
}

module.exports = { publishRun, seedSmallMarina };
