// What each kind of device publishes. `topics` lists where, and `values` finds in a message the
// register, the power and the time, in the device's own `units`. `takes` lists the keys that its
// `mqtt` entry may have besides `device` and `topic`.

const isExport = (meter) => meter.direction === 'export';
// These devices report flow towards the grid as negative power.
const directed = (meter, power) => (isExport(meter) && power != null ? -power : power);

function shelly({ takes, componentsOf, power, register }) {
  const statusTopic = ({ topic }, component) => `${topic}/status/${component}`;
  return {
    takes,
    units: () => ({ register: 'Wh', power: 'W' }),
    topics: (source) => [
      `${source.topic}/events/rpc`,
      ...componentsOf(source).map((component) => statusTopic(source, component)),
    ],
    values(meter, topic, message) {
      const source = meter.mqtt;
      const [live, totals] = componentsOf(source).map((component) =>
        topic === statusTopic(source, component) ? message : message.params?.[component],
      );
      return {
        power: directed(meter, live?.[power]),
        register: totals?.[isExport(meter) ? register.export : register.import],
        time: message.params?.ts,
      };
    },
  };
}

/** Tasmota gives several channels as an array, or as one number that covers them all. */
function tasmotaChannel(value, { channel }, energy) {
  if (Array.isArray(value)) {
    return channel == null ? value.reduce((sum, each) => sum + each, 0) : value[channel];
  }
  return channel != null && Array.isArray(energy.Power) ? undefined : value;
}

const atPath = (message, path) =>
  path ? path.split('.').reduce((value, key) => value?.[key], message) : message;

export const DEVICES = {
  'shelly-em': shelly({
    takes: ['channel'],
    componentsOf: ({ channel = 0 }) => [`em1:${channel}`, `em1data:${channel}`],
    power: 'act_power',
    register: { import: 'total_act_energy', export: 'total_act_ret_energy' },
  }),
  'shelly-3em': shelly({
    componentsOf: () => ['em:0', 'emdata:0'],
    power: 'total_act_power',
    register: { import: 'total_act', export: 'total_act_ret' },
  }),
  tasmota: {
    takes: ['channel'],
    units: () => ({ register: 'kWh', power: 'W' }),
    topics: ({ topic }) => [topic.endsWith('/SENSOR') ? topic : `tele/${topic}/SENSOR`],
    // Its `Time` has no zone, so it is not used.
    values(meter, topic, { ENERGY: energy = {} }) {
      const read = (key) => tasmotaChannel(energy[key], meter.mqtt, energy);
      return {
        power: directed(meter, read('Power')),
        // On some meters `Total` runs backwards during export.
        register: isExport(meter) ? read('ExportActive') : (read('ImportActive') ?? read('Total')),
      };
    },
  },
  zigbee2mqtt: {
    units: () => ({ register: 'kWh', power: 'W' }),
    topics: ({ topic }) => [topic.includes('/') ? topic : `zigbee2mqtt/${topic}`],
    values: (meter, topic, message) => ({
      power: directed(meter, message.power),
      register: isExport(meter) ? message.produced_energy : message.energy,
      time: message.last_seen,
    }),
  },
  json: {
    takes: ['register', 'power', 'time'],
    units: ({ register, power }) => ({ register: register?.unit, power: power?.unit }),
    topics: ({ topic }) => [topic],
    values: ({ mqtt: { register, power, time } }, topic, message) => ({
      power: power && atPath(message, power.path),
      register: register && atPath(message, register.path),
      time: time && atPath(message, time),
    }),
  },
};
