import { boolean, object, string } from 'yup';
import { typedNumber } from './typedNumber.js';

export const SCOPE_TYPES = ['site', 'meter'];
export const METRICS = ['power', 'consumption', 'offline'];
export const OPERATORS = ['gt', 'lt'];
export const SEVERITIES = ['info', 'warning', 'critical'];
export const LONGEST_NAME = 60;
export const LONGEST_DURATION_MIN = 1440;

const NAME = `Give the rule a name of 1 to ${LONGEST_NAME} characters.`;
const SCOPE = 'Choose the site or meter to watch.';
const THRESHOLD = 'The threshold must be a number, such as 50 or 12.5.';
const DURATION = `The duration must be a whole number of minutes from 0 to ${LONGEST_DURATION_MIN}.`;

function choice(field, values) {
  const message = `"${field}" must be one of: ${values.join(', ')}.`;
  return string().typeError(message).required(message).oneOf(values, message);
}

/** Checks both the editor's typed text and the API's JSON. */
export const alarmRuleSchema = object({
  name: string()
    .typeError(NAME)
    .trim()
    .required(NAME)
    .test('length', NAME, (name) => [...(name ?? '')].length <= LONGEST_NAME)
    .matches(/^\P{Cc}*$/u, 'The name must be one line of text.'),
  scopeType: choice('scopeType', SCOPE_TYPES),
  scopeId: string().typeError(SCOPE).required(SCOPE),
  metric: choice('metric', METRICS),
  op: choice('op', OPERATORS),
  threshold: typedNumber(THRESHOLD).required(THRESHOLD).test('finite', THRESHOLD, Number.isFinite),
  durationMin: typedNumber(DURATION)
    .required(DURATION)
    .integer(DURATION)
    .min(0, DURATION)
    .max(LONGEST_DURATION_MIN, DURATION),
  severity: choice('severity', SEVERITIES).default('warning'),
  enabled: boolean().typeError('"enabled" must be true or false.').default(true),
});
