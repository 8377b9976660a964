export const meterAt = (serial, more) => ({
  serial,
  site: 'north',
  building: 'Pontoon A',
  floor: 'Deck',
  kind: 'electric',
  unit: 'kWh',
  ...more,
});

/** A small setup document: one site, and a meter for each of `tenants` (refs), from E-1 upwards. */
export const harbour = ({
  ref = 'harbour',
  name = 'Harbour Estates',
  tenants = ['chandlery', 'cafe'],
} = {}) => ({
  organisation: { ref, name, currency: 'GBP' },
  sites: [{ ref: 'north', name: 'North Marina', type: 'marina', timeZone: 'Europe/London' }],
  tenants: tenants.map((tenant) => ({
    ref: tenant,
    name: `The ${tenant}`,
    email: `${tenant}@${ref}.example`,
  })),
  tariffs: [
    {
      ref: 'standard',
      versions: [
        { from: '2020-01-01', charges: [{ type: 'energy', name: 'Electricity', price: 0.25 }] },
      ],
    },
  ],
  meters: tenants.map((tenant, index) =>
    meterAt(`E-${index + 1}`, { occupancy: [{ tenant, tariff: 'standard', from: '2020-01-01' }] }),
  ),
});
