// What the app's dashboard tests look at, under Jest and in the browser alike.
const NOW = '2024-08-15T12:00:30Z';
const QUARTER_HOUR = 900_000;

const PLACE = { site: 'north', building: 'Pontoon A', floor: 'Deck' };
const meter = (serial, name, rest) => ({
  serial,
  name,
  kind: 'electric',
  unit: 'kWh',
  ...PLACE,
  ...rest,
});

const SETUP = {
  organisation: { ref: 'harbour', name: 'Demo Harbour', currency: 'GBP' },
  sites: [
    { ref: 'east', name: 'East Arcade', type: 'mall', timeZone: 'UTC' },
    {
      ...{ ref: 'north', name: 'North Marina', type: 'marina', timeZone: 'UTC' },
      plans: [{ building: 'Pontoon A', floor: 'Deck', image: 'deckPlan.svg' }],
    },
  ],
  tenants: [{ ref: 'chandlery', name: 'The Chandlery' }],
  meters: [
    meter('E-1', 'Berth 1', {
      x: 0.25,
      y: 0.5,
      occupancy: [{ tenant: 'chandlery', from: '2024-01-01' }],
    }),
    meter('E-2', 'Berth 2', { x: 1, y: 0 }),
    meter('E-3', 'Boat shed', { building: 'Yard' }),
    meter('E-4', 'Food court', { site: 'east', building: 'Hall' }),
  ],
};

function steady(serial, kw, day, hours) {
  const midnight = Date.parse(`2024-08-${day}T00:00:00Z`);
  return Array.from({ length: hours * 4 }, (_, slot) => ({
    ...{ serial, start: midnight + slot * QUARTER_HOUR },
    ...{ minutes: 15, value: kw / 4 },
  }));
}

/**
 * At noon on a Thursday, 30 kW is being drawn and 380 kWh has been used, against 304 a week before.
 * Berth 2 went silent at 10:00.
 */
async function seedDashboard(standIn) {
  await standIn.reset({ now: NOW });
  const ids = await standIn.setUp(SETUP, { baseDir: __dirname });
  await standIn.storeReadings([
    ...steady('E-1', 4, '15', 12),
    ...steady('E-2', 2, '15', 10),
    ...steady('E-3', 6, '15', 12),
    ...steady('E-4', 20, '15', 12),
    ...steady('E-4', 304 / 12, '08', 24),
  ]);
  return ids;
}

const addMeters = (standIn, count) =>
  standIn.setUp({
    organisation: { ref: 'harbour' },
    meters: Array.from({ length: count }, (_, index) => meter(`X-${index}`, `Pedestal ${index}`)),
  });

module.exports = { addMeters, seedDashboard };
