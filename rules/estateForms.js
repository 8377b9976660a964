import { object, string } from 'yup';
import { typedNumber } from './typedNumber.js';
import { readTypedTime } from './typedTime.js';

// Times are text on the site's clocks. Only the server, which knows the zone, makes instants of them.

const optionalText = (longest) =>
  string()
    .transform((text) => (typeof text === 'string' ? text.trim() || null : text))
    .nullable()
    .max(longest, `Use at most ${longest} characters.`);

const dateOrTime = optionalText(40).test({
  name: 'date',
  message: 'Write it as 2024-06-30, or with a time as 2024-06-30 14:00.',
  skipAbsent: true,
  test: (text) => readTypedTime(text) !== null,
});

const register = typedNumber()
  .required('Enter the number on the meter.')
  .min(0, 'A meter cannot show less than 0.')
  .max(1e12, 'That is more than a meter can show.');

const email = optionalText(254).email('Enter an address such as name@example.com.');

export const handReadSchema = object({ register, at: dateOrTime });

export const swapSchema = object({
  // Reads on either side of a swap belong to different meters, so the day alone is not enough.
  at: dateOrTime.required('Enter when the meter was swapped.').test({
    name: 'time',
    message: 'Add the time of day, as in 2024-06-30 14:00.',
    test: (text) => readTypedTime(text)?.hasTime !== false,
  }),
  closing: register,
  opening: register,
});

export const moveInSchema = object({
  tenantId: optionalText(100),
  tenantName: optionalText(200).when('tenantId', ([tenantId], name) =>
    tenantId ? name : name.required('Enter the name for their bills, or choose a tenant.'),
  ),
  email: email.when('tenantId', ([tenantId], own) => (tenantId ? own.transform(() => null) : own)),
  tariffId: optionalText(100),
  from: dateOrTime.required('Enter the first day.'),
  to: dateOrTime,
});

export const moveOutSchema = object({ to: dateOrTime.required('Enter the last day.') });

/** A key that is absent stays as it is. */
export const stayChangeSchema = object({
  tariffId: optionalText(100),
  from: dateOrTime.nonNullable('Enter the first day.'),
  to: dateOrTime,
});

export const invitationSchema = object({ email: email.required('Enter their email address.') });
