import { array, number, object, string } from 'yup';
import { readTypedTime } from '#rules/typedTime';
import { asTyped, isWholeMonth, orderShownBy, readTime } from '../spelledTime.js';

// The parts that the setup file's schema is made of. Messages name the key; the line is added later.

const keyOf = (path) => path.replace(/\[\d+\]$/, '').replace(/^.*\./, '');
const shown = (value) =>
  typeof value === 'string' || typeof value === 'number' ? `, not "${value}"` : '';

export const must =
  (rule) =>
  ({ path, originalValue }) =>
    `"${keyOf(path)}" must ${rule}${shown(originalValue)}.`;
export const missing = ({ path }) => `"${keyOf(path)}" needs a value.`;

/** Like yup's `test`, for rules that apply only to a value that is there. */
export const holding = (schema, rule, holds) =>
  schema.test({ name: rule, message: must(rule), skipAbsent: true, test: holds });

function faultInText(value, longest) {
  if (value.length > longest) return `must be at most ${longest} characters`;
  if (/[^\P{Cc}\t\r\n]/u.test(value)) return 'must have no control characters';
  return value.includes('\ufffd') && 'has a letter that cannot be read. Save the file as UTF-8';
}

export const text = (longest = 200) =>
  string()
    .transform((value) => (typeof value === 'string' ? value.trim().normalize() || null : value))
    .typeError(must('be text'))
    .nonNullable(missing)
    .test({
      name: 'text',
      skipAbsent: true,
      test(value, { path, createError }) {
        const fault = faultInText(value, longest);
        return !fault || createError({ message: () => `"${keyOf(path)}" ${fault}.` });
      },
    });

// yup alone would read "5 0" as 50 and "0x10" as 16.
const DECIMAL = /^\s*[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?\s*$/i;
const decimal = () =>
  number().transform((value, given) =>
    typeof given === 'string' && !DECIMAL.test(given) ? NaN : value,
  );

export const amount = (least, most) =>
  holding(
    decimal().typeError(must('be a number, such as 0.25')).nonNullable(missing),
    `be from ${least} to ${most}`,
    (value) => value >= least && value <= most,
  );

export const wholeNumber = (least, most) => amount(least, most).integer(must('be a whole number'));

export const positive = (most) => amount(0, most).positive(must('be more than 0'));

/** One of `values` in any letter case, or a spelling that `aliases` maps to one. */
export function choice(values, aliases = {}) {
  const spellings = new Map(Object.entries(aliases));
  for (const value of values) spellings.set(value.toLowerCase(), value);
  return holding(
    text().transform((value) => spellings.get(value?.toLowerCase?.()) ?? value),
    `be one of ${values.join(', ')}`,
    (value) => values.includes(value),
  );
}

/** A date in any spelling that can mean only one day, as `readTypedTime` takes it. */
function respelled(given) {
  if (typeof given !== 'string' || readTypedTime(given)) return given;
  const order = orderShownBy(given);
  const isSure = order !== 'either' && /\d{4}/.test(given) && !isWholeMonth(given);
  const time = isSure && readTime(given, order ?? 'dmy');
  return time ? asTyped(time) : given;
}

const spelledDate = (rule, holds) =>
  text()
    .transform(respelled)
    .test({
      name: 'date',
      skipAbsent: true,
      test: holds,
      message: (fault) =>
        must(rule)(fault) +
        (orderShownBy(fault.value) === 'either' ? ' That could be day first or month first.' : ''),
    });

export const date = () =>
  spelledDate('be a date such as 2024-06-01', (value) => readTypedTime(value)?.hasTime === false);

export const dateOrTime = () =>
  spelledDate('be a date such as 2024-06-30, or 2024-06-30 14:00', (value) =>
    Boolean(readTypedTime(value)),
  );

/** A list. A lone item stands for a list of one, and an empty key for none. */
export const listOf = (item, most) =>
  array(item)
    .transform((_, given) => (given === null ? [] : [given].flat()))
    .max(most, ({ path }) => `"${keyOf(path)}" can have at most ${most} entries.`);

export const distinct = (list, key) =>
  list.test('distinct', (items, { path, createError }) => {
    const seen = new Set();
    const index = (items ?? []).findIndex(
      (item) => item?.[key] != null && seen.size === seen.add(item[key]).size,
    );
    if (index < 0) return true;
    const message = () => `"${key}: ${items[index][key]}" is given twice. Keep one of them.`;
    return createError({ path: `${path}[${index}].${key}`, message });
  });

/** A set of keys. Any other key is refused, since a misspelt one would be silently ignored. */
export function record(shape) {
  const keys = Object.keys(shape).join(', ');
  const expected = () => `Expected keys and values here: ${keys}.`;
  return object(shape)
    .default(undefined)
    .typeError(expected)
    .nonNullable(expected)
    .test('known keys', (value, { path, createError }) => {
      const key = Object.keys(value ?? {}).find((given) => !Object.hasOwn(shape, given));
      if (key === undefined) return true;
      const message = () => `"${key}" is not a key here. The keys are: ${keys}.`;
      return createError({ path: `${path}.${key}`, message });
    });
}

/** A record that replaces the stored one whole, so a key with no value is the same as none. */
export const wholeRecord = (shape) =>
  record(shape).transform((given, _, schema) =>
    given && schema.isType(given)
      ? Object.fromEntries(Object.entries(given).filter(([, value]) => value !== null))
      : given,
  );
