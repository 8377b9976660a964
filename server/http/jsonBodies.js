import AjvCompiler from '@fastify/ajv-compiler';
import { refuseSwollenJson } from '../support/parseJson.js';

export function parseJsonBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name the type even for a step that takes no body.
    if (text === '') return done(null, undefined);
    try {
      refuseSwollenJson(text);
    } catch (refusal) {
      return done(refusal);
    }
    parse(request, text, done);
  });
}

/** Routes in this scope get their JSON as bytes, for another thread to parse, and no other type. */
export function leaveJsonUnparsed(scope) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_, bytes) => bytes);
}

// One pool for every scope of routes, since each new Ajv first compiles JSON Schema's own schema.
const build = AjvCompiler();

/** A query is all text and is coerced. A body is not, or a null read would be stored as 0. */
export function buildValidator(schemas, options) {
  const coercing = build(schemas, options);
  const strict = build(schemas, { ...options, customOptions: { coerceTypes: false } });
  return (route) => (route.httpPart === 'body' ? strict : coercing)(route);
}
