import { number, object, string } from 'yup';
import { METER_UNITS } from '#rules/units';
import { DEVICES } from './devices.js';

const field = (units) =>
  object({
    path: string().max(200),
    unit: string().oneOf(units).required(),
  })
    .noUnknown()
    .default(undefined);

/** A meter's `mqtt` entry in the setup file. */
export const mqttSourceSchema = object({
  device: string().lowercase().oneOf(Object.keys(DEVICES)).required(),
  topic: string()
    .max(300)
    .matches(/^[^#+\0]+$/, '${path} must name one topic, with no # or +')
    .required(),
  channel: number().integer().min(0).max(15),
  register: field(METER_UNITS),
  power: field(['W', 'kW']),
  time: string().max(200),
})
  .noUnknown()
  .default(undefined)
  .test(
    'json-fields',
    '${path} needs `register` or `power` for device json, and takes them for no other device',
    (source) => !source || (source.device === 'json') === Boolean(source.register || source.power),
  );
