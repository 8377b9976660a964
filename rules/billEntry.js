import { number, object, string } from 'yup';
import { roundTo } from './money.js';

export const ENTRY_KINDS = ['credit', 'charge'];
export const LONGEST_REASON = 200;
const LARGEST_AMOUNT = 100_000_000;

/** A credit or charge that an operator adds to a draft bill. Parse typed numbers first. */
export const billEntrySchema = object({
  kind: string().required('Choose a credit or a charge.').oneOf(ENTRY_KINDS),
  amount: number()
    .typeError('Enter the amount as a number.')
    .required('Enter an amount.')
    .moreThan(0, 'Enter an amount above zero.')
    .max(LARGEST_AMOUNT, 'That amount is too large.')
    .test(
      'cents',
      'Use at most two decimals.',
      (amount) => !Number.isFinite(amount) || roundTo(amount, 2) === amount,
    ),
  reason: string()
    .required('Say what it is for. The tenant sees this.')
    .matches(/\S/, 'Say what it is for. The tenant sees this.')
    .max(LONGEST_REASON, `Keep the reason to ${LONGEST_REASON} characters.`),
  taxRate: number()
    .typeError('Enter the tax rate as a number.')
    .min(0, 'A tax rate cannot be negative.')
    .lessThan(1, 'A tax rate must be below 100%.'),
});
