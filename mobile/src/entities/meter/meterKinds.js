export const METER_KINDS = {
  electric: { label: 'Electricity', icon: 'flash' },
  water: { label: 'Water', icon: 'water' },
  gas: { label: 'Gas', icon: 'flame' },
};

const EXPORT = { label: 'Electricity exported', icon: 'sunny' };

export const kindOf = ({ kind, direction }) =>
  direction === 'export' && kind === 'electric' ? EXPORT : METER_KINDS[kind];
