import fc from 'fast-check';
import { exampleFields, exampleRequest } from './routeTable.js';

const ODD_TEXT = [
  ...['', ' ', '\u0000', 'a\u0000b', 'two\r\nlines', '%', '_', '\\', "'; drop table bills; --"],
  ...['<b>&"', '=1+1', '__proto__', 'constructor', 'مرحبا', '😀', 'x'.repeat(5000), 'NaN', '1e999'],
  ...[
    '0_x',
    '999999999999999_x',
    '2020-02-30',
    '0000-01-01',
    '1980-01-01',
    '2199-12-31',
    '9999-12-31',
  ],
  ...['2020-03-29 01:30', '2020-02-10T25:00', '2020-02-10T00:00:00+14:00', '2016-12-31T23:59:60Z'],
  ...['1980-01', '2020-03', '2199-12'],
];
const ODD_NUMBERS = [0, -1, 0.5, 0.001, 1e-9, 2 ** 31, 2 ** 53, 1e12, 1e21, 1e308, -1e308];

const anyText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TEXT) },
  fc.string({ unit: 'binary' }),
);
const anyNumber = fc.oneof(
  fc.constantFrom(...ODD_NUMBERS),
  fc.nat(100),
  fc.double({ noNaN: true }),
);
const anything = fc.oneof(anyText, anyNumber, fc.jsonValue({ maxDepth: 2 }));

// The schema leaves a reading open, since each is judged on its own.
const anyReading = fc.record(
  {
    serial: fc.oneof({ weight: 9, arbitrary: fc.constant('E-2') }, anything),
    at: fc.oneof(fc.constant('2020-03-03T00:00:00Z'), anything),
    start: fc.oneof(fc.constant('2020-03-04T00:00:00Z'), anything),
    ...Object.fromEntries(
      ['register', 'power', 'minutes', 'value'].map((name) => [name, anyNumber]),
    ),
  },
  { requiredKeys: ['serial'] },
);

/** Mostly of the right type, to get past the schema and into the handler. */
function valueFor(schema, name, fields) {
  const ofType = {
    string: () => anyText,
    number: () => anyNumber,
    integer: () => anyNumber,
    boolean: () => fc.boolean(),
    array: () =>
      fc.array(
        name === 'readings' ? fc.oneof(anyReading, anything) : valueFor(schema.items, name, fields),
        { maxLength: 4 },
      ),
  };
  const typed = schema.enum ? fc.constantFrom(...schema.enum) : ofType[schema.type]?.();
  const real =
    name in fields ? fc.constant(fields[name]) : fc.constantFrom(...Object.values(fields));
  return fc.oneof(
    { weight: 5, arbitrary: typed ?? anything },
    real,
    anything,
    fc.constant(undefined),
  );
}

/** A route's working example with up to three of its parts changed, or its whole body. */
export function arbitraryRequest(route, ids) {
  const example = exampleRequest(route, ids);
  const fields = exampleFields(ids);
  const { querystring, body } = route.schema;
  const changesTo = (part, schema) =>
    Object.entries(schema?.properties ?? {}).map(([name, property]) =>
      valueFor(property, name, fields).map((value) => ({ part, name, value })),
    );
  const pathValue = fc.oneof(anyText, fc.constantFrom(...Object.values(ids)));
  const changes = [
    ...Object.keys(example.params).map((name) =>
      pathValue.map((value) => ({ part: 'params', name, value })),
    ),
    ...changesTo('query', querystring),
    ...changesTo('body', body),
    anything.map((value) => ({ part: 'query', name: 'unknown', value })),
  ];
  const changed = fc.array(fc.oneof(...changes), { maxLength: 3 }).map((chosen) => {
    const request = structuredClone(example);
    for (const { part, name, value } of chosen) {
      if (value === undefined) delete request[part][name];
      else
        request[part][name] =
          part === 'query' && typeof value === 'object' ? JSON.stringify(value) : value;
    }
    return request;
  });
  if (route.method === 'GET') return changed;
  const otherBody = fc
    .option(anything, { nil: undefined })
    .map((value) => ({ ...example, body: value }));
  return fc.oneof({ weight: 9, arbitrary: changed }, otherBody);
}
