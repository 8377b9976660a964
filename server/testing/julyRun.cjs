// A month to bill on the stand-in, for the app's tests under Jest and in the browser.
const JULY_STARTS = Date.parse('2024-07-01T00:00:00+01:00');
const DAY = 86_400_000;

const CHARGES = [
  { type: 'energy', name: 'Electricity', price: 0.25 },
  { type: 'fixed', name: 'Standing charge', price: 10, per: 'month' },
];

const BILLED = [
  { ref: 'chandlery', name: 'The Chandlery', daily: [...Array(24).fill(3), ...Array(7).fill(4)] },
  { ref: 'cafe', name: 'Harbour Café', daily: Array(31).fill(10) },
];

const serialOf = ({ ref }) => `E-${ref}`;

/**
 * July 2024 in draft: The Chandlery owes 35.00 and Harbour Café 87.50. `silent` adds that many
 * kiosks whose meters sent nothing, so each owes 10.00 and has a warning.
 */
async function draftJuly(standIn, { silent = 0 } = {}) {
  const kiosks = Array.from({ length: silent }, (_, index) => ({
    ref: `kiosk-${index + 1}`,
    name: `Kiosk ${index + 1}`,
    daily: [],
  }));
  const tenants = [...BILLED, ...kiosks];
  await standIn.setUp({
    organisation: { ref: 'harbour', name: 'Harbour Estates', currency: 'GBP' },
    sites: [{ ref: 'north', name: 'North Marina', type: 'marina', timeZone: 'Europe/London' }],
    tenants: tenants.map(({ ref, name }) => ({ ref, name })),
    tariffs: [{ ref: 'standard', versions: [{ from: '2024-01-01', charges: CHARGES }] }],
    meters: tenants.map((tenant) => ({
      serial: serialOf(tenant),
      site: 'north',
      building: 'Quay',
      floor: 'Ground',
      kind: 'electric',
      unit: 'kWh',
      occupancy: [{ tenant: tenant.ref, tariff: 'standard', from: '2024-07-01' }],
    })),
  });
  await standIn.storeReadings(
    BILLED.flatMap((tenant) =>
      tenant.daily.map((value, day) => ({
        serial: serialOf(tenant),
        start: JULY_STARTS + day * DAY,
        minutes: 1440,
        value,
      })),
    ),
  );

  const colleague = await standIn.apiAs({ email: 'robin@harbour.example', name: 'Robin Example' });
  const { id } = await colleague.post('/billing-runs', { period: '2024-07' });
  const path = `/billing-runs/${id}`;
  return {
    path,
    colleague,
    current: () => colleague.get(path),
    bills: async () => (await colleague.get(`${path}/bills`)).items,
    /** Another operator takes these steps. */
    async advance(...steps) {
      for (const step of steps) {
        const { version } = await colleague.get(path);
        await colleague.post(`${path}/${step}`, step === 'approve' ? { version } : undefined);
      }
    },
  };
}

/** A clock for the stand-in on which July is last month. */
const IN_AUGUST = '2024-08-05T09:00:00Z';

module.exports = { draftJuly, IN_AUGUST };
