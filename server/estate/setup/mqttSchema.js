import { METER_UNITS } from '#rules/units';
import { DEVICES } from '../../mqtt/devices.js';
import { choice, holding, missing, text, wholeNumber, wholeRecord } from './fields.js';

const quantity = (units) => wholeRecord({ path: text(), unit: choice(units).required(missing) });

const source = wholeRecord({
  device: choice(Object.keys(DEVICES)).required(missing),
  topic: holding(
    text(300).required(missing),
    'name one topic, with no # or +',
    (topic) => !/[#+]/.test(topic),
  ),
  channel: wholeNumber(0, 15),
  register: quantity(METER_UNITS),
  power: quantity(['W', 'kW']),
  time: text(),
});

function faultIn({ device, topic, ...rest }) {
  if (!Object.hasOwn(DEVICES, device)) return null;
  const unused = Object.keys(rest).find((key) => !DEVICES[device].takes?.includes(key));
  if (unused) return `A ${device} device takes no "${unused}".`;
  const readsNothing = device === 'json' && !rest.register && !rest.power;
  return readsNothing && 'A json device needs "register" or "power".';
}

/** A meter's `mqtt` entry. */
export const mqttSchema = source.nullable().test({
  name: 'keys of the device',
  skipAbsent: true,
  test(given, { createError }) {
    const fault = faultIn(given);
    return !fault || createError({ message: () => fault });
  },
});
