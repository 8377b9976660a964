import { invalid, Refusal } from './errors.js';

// Above the largest honest body, which is 100,000 readings.
const MOST_CONTAINERS = 150_000;

/** A few megabytes of empty objects or nested arrays would take a gigabyte to parse. */
export function refuseSwollenJson(text) {
  let count = 0;
  for (const opener of '{[') {
    for (let at = text.indexOf(opener); at !== -1; at = text.indexOf(opener, at + 1)) {
      count += 1;
      if (count <= MOST_CONTAINERS) continue;
      throw new Refusal(413, 'too_large', 'This request has too many items. Send them in parts.');
    }
  }
}

export function parseJson(bytes) {
  const text = new TextDecoder().decode(bytes);
  refuseSwollenJson(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw invalid(`The body is not JSON: ${error.message}`);
  }
}
