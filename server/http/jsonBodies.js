import AjvCompiler from '@fastify/ajv-compiler';
import { Refusal } from '../support/errors.js';

// Above the largest honest body, which is 100,000 readings.
const MOST_CONTAINERS = 150_000;

function hasTooManyContainers(text) {
  let count = 0;
  for (const opener of '{[') {
    for (let at = text.indexOf(opener); at !== -1; at = text.indexOf(opener, at + 1)) {
      count += 1;
      if (count > MOST_CONTAINERS) return true;
    }
  }
  return false;
}

export function parseJsonBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name the type even for a step that takes no body.
    if (text === '') return done(null, undefined);
    // A few megabytes of empty objects or nested arrays would take a gigabyte to parse.
    if (!hasTooManyContainers(text)) return parse(request, text, done);
    done(new Refusal(413, 'too_large', 'This request has too many items. Send them in parts.'));
  });
}

/** A query is all text and is coerced. A body is not, or a null read would be stored as 0. */
export function buildValidator(schemas, options) {
  const build = AjvCompiler();
  const coercing = build(schemas, options);
  const strict = build(schemas, { ...options, customOptions: { coerceTypes: false } });
  return (route) => (route.httpPart === 'body' ? strict : coercing)(route);
}
