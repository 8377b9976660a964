import { Refusal } from '../support/errors.js';

const CODES = { 400: 'invalid', 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };

/** Every failure becomes `{code, message}`. Unexpected ones are logged, never shown. */
export const answerError = (platform) => (error, request, reply) => {
  const { statusCode, message } = error;
  if (error instanceof Refusal) return reply.code(statusCode).send({ code: error.code, message });
  if (statusCode >= 400 && statusCode < 500) {
    return reply.code(statusCode).send({ code: CODES[statusCode] ?? 'invalid', message });
  }
  // The route's pattern, since a real address can hold a code.
  platform.log(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  return reply.code(500).send({ code: 'server_error', message: 'The server failed. Try again.' });
};
