const MESSAGE_LENGTH = 300;
const FRAME_COUNT = 30;
const FRAME_LENGTH = 160;

// In order. Each is wide on purpose: a report that says too little harms nobody.
const PRIVATE = [
  [/\S+@\S+/g, '[address]'],
  [/\b[a-z][\w+.-]*:\/\/\S+/gi, '[link]'],
  [/\bbearer\s+\S+/gi, '[secret]'],
  [/\w*(?:token|code|password|secret|key)["']?\s*[=:]\s*\S+/gi, '[secret]'],
  [/[{[]\s*["'].*/g, '[data]'],
  // Quoted text is data, unless it looks like the name of a property.
  [/(["'`])(?![a-z][a-zA-Z]{0,30}\1)(?<!\w.)[^"'`]+\1/g, '[text]'],
  [/\S*[/\\]\S+[/\\]\S*/g, '[path]'],
  [/[\w+/=-]{32,}|(?=[\w-]*\d)[\w-]{12,}/g, '[secret]'],
  [/\+?\d[\d .,-]{2,}\d/g, '[number]'],
];

function scrubMessage(message, privateWords) {
  let text = message
    .split('\n')[0]
    .slice(0, 4 * MESSAGE_LENGTH)
    .replace(/\p{Cc}/gu, ' ');
  for (const [pattern, replacement] of PRIVATE) text = text.replace(pattern, replacement);
  for (const word of privateWords) text = text.split(word).join('[name]');
  return text.slice(0, MESSAGE_LENGTH);
}

/** "at draw (index.js:1:20)" from a V8, Hermes or WebKit frame; null from any other line. */
function scrubFrame(line) {
  const [, place, position] = /^(.*?)(:\d{1,9}:\d{1,9})\)?$/.exec(line.slice(0, 2000).trim()) ?? [];
  if (!place) return null;
  const [, v8Name, webKitName] = /^at (?:async |new )?([\w$.]+) \(|^([\w$.]+)@/.exec(place) ?? [];
  // Only a script's file name is kept: folders can name a person, and a page's address a code.
  const file = /[\w.-]+\.(?:js|bundle|jsbundle|hbc)$/.exec(place.split(/[?#&]/)[0])?.[0];
  const frame = `at ${v8Name ?? webKitName ?? 'anonymous'} (${file ?? 'unknown'}${position})`;
  return frame.slice(0, FRAME_LENGTH);
}

/** Keeps what locates a fault in the code, and drops what could identify or admit a person. */
export const scrubCrash = ({ message, stack = '' }, privateWords = []) => ({
  message: scrubMessage(message, privateWords),
  stack: stack
    .split('\n', 4 * FRAME_COUNT)
    .map(scrubFrame)
    .filter(Boolean)
    .slice(0, FRAME_COUNT)
    .join('\n'),
});
