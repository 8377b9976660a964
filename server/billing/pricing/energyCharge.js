export const energyCharge = ({ name, price }, { meter, used }) => [
  { description: name, quantity: used, unit: meter.unit, unitPrice: price },
];
