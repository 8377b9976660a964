import { convertUnit } from '#rules/units';
import { EARLIEST } from '../metering/checkReading.js';
import { parseInstant } from '../metering/parseInstant.js';
import { DEVICES } from './devices.js';

const DECIMAL = /^-?\d+(\.\d+)?$/;
const asNumber = (value) => (typeof value === 'string' && DECIMAL.test(value) ? +value : value);

/** Epoch seconds or milliseconds, or ISO with an offset. Null from a device with no clock. */
function sentAt(time) {
  const value = asNumber(time);
  const instant =
    typeof value === 'number'
      ? Math.round(value < 1e11 ? value * 1000 : value)
      : parseInstant(value);
  return instant >= EARLIEST ? instant : null;
}

function converted(value, from, to) {
  const number = asNumber(value);
  return Number.isFinite(number) ? convertUnit(number, from, to) : number;
}

/** The reading that a parsed message holds for a meter, or null where it holds none. */
export function readMessage(meter, { topic, message, retained }, now) {
  const device = DEVICES[meter.mqtt.device];
  const { register, power, time } = device.values(meter, topic, message);
  if (register == null && power == null) return null;
  // A retained message may be of any age, so it counts only if it says when it was measured.
  const at = sentAt(time) ?? (retained ? null : now);
  if (at === null) return null;
  const units = device.units(meter.mqtt);
  return {
    meter,
    at,
    register: converted(register, units.register, meter.unit),
    power: converted(power, `${units.power}h`, 'kWh'),
  };
}
