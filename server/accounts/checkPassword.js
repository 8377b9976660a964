import { HOUR, MINUTE } from '../support/calendar.js';
import { Refusal } from '../support/errors.js';
import { normalEmail } from './accounts.js';
import { attemptCounter } from './attempts.js';
import { passwordMatches } from './passwords.js';

const WINDOW = 15 * MINUTE;
const TRIES_FROM_ONE_ADDRESS = 10;
const TRIES_AN_HOUR_FROM_ANYWHERE = 100;
// An address that many people share is never shut out. Once it has failed this often, each email
// gets fewer tries from it, which still lets in anyone who knows their password.
const FAILURES_OF_A_NOISY_ADDRESS = 100;
const TRIES_FROM_A_NOISY_ADDRESS = 2;

const tooManyTries = (wait) =>
  new Refusal(
    429,
    'too_many_attempts',
    `Too many wrong passwords. Try again in ${wait}, or set a new password.`,
  );

/**
 * Those of `accounts` (all with this `email`, perhaps none) that `password` opens. It behaves alike
 * whether or not there are any. Tries are counted first, so parallel guesses gain nothing.
 */
export async function accountsOpenedBy(platform, { accounts, email, password, address }) {
  // With the hashes in the subject, a new password starts a new count.
  const target = [normalEmail(email), ...accounts.map((account) => account.passwordHash)];
  const addressFailures = attemptCounter(platform, WINDOW, ['address', address]);
  const triesFromHere = attemptCounter(platform, WINDOW, ['tries', address, ...target]);
  const triesFromAnywhere = attemptCounter(platform, HOUR, ['account', ...target]);

  const isNoisy = (await addressFailures.read()) >= FAILURES_OF_A_NOISY_ADDRESS;
  const allowed = isNoisy ? TRIES_FROM_A_NOISY_ADDRESS : TRIES_FROM_ONE_ADDRESS;
  if ((await triesFromHere.add()) > allowed) throw tooManyTries('15 minutes');
  if ((await triesFromAnywhere.add()) > TRIES_AN_HOUR_FROM_ANYWHERE) throw tooManyTries('an hour');

  const opened = [];
  if (accounts.length === 0) await passwordMatches(null, password);
  for (const account of accounts) {
    if (await passwordMatches(account.passwordHash, password)) opened.push(account);
  }
  if (opened.length === 0) await addressFailures.add();
  // Knowing one organisation's password must not buy more guesses at another's.
  else if (accounts.every((account) => !account.passwordHash || opened.includes(account))) {
    await Promise.all([triesFromHere.clear(), triesFromAnywhere.clear()]);
  }
  return opened;
}
