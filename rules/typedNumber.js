import { number } from 'yup';

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const LOOKS_GROUPED = /^[+-]?[1-9]\d{0,2},\d{3}$/;

const localeHasDecimalComma = () => (0.5).toLocaleString().includes(',');

/**
 * What a person typed, as a number, or NaN. A point or a comma may mark the decimals. "1,500" is
 * refused where commas usually group thousands, since a wrong guess is out by a thousand times.
 */
export function parseTypedNumber(text, decimalComma = localeHasDecimalComma()) {
  const typed = text.trim().replace('−', '-');
  if (!PLAIN_NUMBER.test(typed) || (!decimalComma && LOOKS_GROUPED.test(typed))) return NaN;
  const value = Number(typed.replace(',', '.'));
  return Number.isFinite(value) ? value + 0 : NaN;
}

/** A yup number for a text field. yup's own cast would read "5 0" as 50. Blank text is absent. */
export const typedNumber = (message = 'Enter a number, such as 1250 or 12.5.') =>
  number()
    .transform((value, typed) => {
      if (typeof typed !== 'string') return value;
      return typed.trim() === '' ? undefined : parseTypedNumber(typed);
    })
    .typeError(message);
