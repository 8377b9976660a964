/** A failure that the caller can act on. The API answers it as `{code, message}`; `emc` prints it. */
export class Refusal extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.name = 'Refusal';
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const invalid = (message, code = 'invalid') => new Refusal(400, code, message);
export const unauthorised = (message = 'Sign in to continue.', code = 'unauthorised') =>
  new Refusal(401, code, message);
export const forbidden = (message = 'Your role does not allow this.', code = 'forbidden') =>
  new Refusal(403, code, message);
export const notFound = (subject) => new Refusal(404, 'not_found', `${subject} not found.`);
export const conflict = (message, code = 'conflict') => new Refusal(409, code, message);
export const unavailable = (message, code = 'unavailable') => new Refusal(503, code, message);
