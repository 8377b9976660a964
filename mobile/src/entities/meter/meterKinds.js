export const METER_KINDS = {
  electric: { label: 'Electricity', icon: 'flash', tone: 'brand' },
  water: { label: 'Water', icon: 'water', tone: 'brand' },
  gas: { label: 'Gas', icon: 'flame', tone: 'brand' },
};

const EXPORT = { label: 'Electricity exported', icon: 'sunny', tone: 'brand' };

export const kindOf = ({ kind, direction }) =>
  direction === 'export' && kind === 'electric' ? EXPORT : METER_KINDS[kind];
