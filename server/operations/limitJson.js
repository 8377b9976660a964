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

/** A few megabytes of empty objects or nested arrays would take a gigabyte to parse. */
export function limitJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (!hasTooManyContainers(text)) return parse(request, text, done);
    done(new Refusal(413, 'too_large', 'This request has too many items. Send them in parts.'));
  });
}
