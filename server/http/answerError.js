import { asOutage } from '../db/outages.js';
import { Refusal } from '../support/errors.js';

const CODES = { 400: 'invalid', 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };
const QUIET_MS = 10_000;

// An outage fails every request alike, and logging each would fill what is left of a disk.
const outageLoggedAt = new WeakMap();

function logOutage(platform, outage, cause) {
  if (Date.now() - outageLoggedAt.get(platform) < QUIET_MS) return;
  outageLoggedAt.set(platform, Date.now());
  platform.log(`${outage.message} (${cause.message || cause.code})`);
}

/** `{status, code, message}` for any failure. Unexpected ones are logged, never shown. */
export function describeFailure(platform, error, request) {
  const { statusCode: status, message } = error;
  if (error instanceof Refusal) return { status, code: error.code, message };
  if (status >= 400 && status < 500) return { status, code: CODES[status] ?? 'invalid', message };
  const outage = asOutage(error);
  if (outage) {
    logOutage(platform, outage, error);
    return describeFailure(platform, outage, request);
  }
  // The route's pattern, since a real address can hold a code.
  platform.log(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  return { status: 500, code: 'server_error', message: 'The server failed. Try again.' };
}

export const answerError = (platform) => (error, request, reply) => {
  const { status, code, message } = describeFailure(platform, error, request);
  if (status === 503) reply.header('retry-after', '5');
  // A handler may have chosen another type before it failed.
  return reply.code(status).type('application/json; charset=utf-8').send({ code, message });
};
