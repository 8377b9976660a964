import { isUtf8 } from 'node:buffer';
import path from 'node:path';
import { isMap, isSeq, LineCounter, parseDocument } from 'yaml';
import { invalid } from '../support/errors.js';
import { readInputFile } from '../support/readInputFile.js';
import { applySetup } from './applySetup.js';
import { listProblems, SetupRefusal } from './setup/problems.js';
import { MOST_METERS } from './setup/setupSchema.js';

const LARGEST_MB = 10;
const BYTES_A_RECORD = 50;

/** Values stay text until the schema reads them, so that serial 00123 keeps its zeros. */
function parseYaml(text) {
  const lines = new LineCounter();
  const options = { schema: 'failsafe', customTags: ['null'], merge: true, prettyErrors: false };
  const tree = parseDocument(text, { ...options, lineCounter: lines, logLevel: 'error' });
  return { tree, lineAt: (offset) => lines.linePos(offset).line };
}

/** Where the deepest part of `keys` that the file has begins. */
function offsetOfPath(tree, keys) {
  let node = tree.contents;
  let offset = node?.range[0] ?? 0;
  for (const key of keys) {
    const pair = isMap(node) && node.items.find((item) => item.key?.value === key);
    const item = isSeq(node) && node.items[key];
    if (!pair && !item) continue;
    node = pair ? pair.value : item;
    offset = (pair ? pair.key : item).range[0];
  }
  return offset;
}

function documentIn(file, text) {
  const { tree, lineAt } = parseYaml(text);
  const [error] = tree.errors;
  if (error?.code === 'MULTIPLE_DOCS') {
    throw invalid(`${file}, line ${lineAt(error.pos[0])}: give each organisation its own file.`);
  }
  if (error) {
    const line = lineAt(error.pos[0]);
    const cause = text.split('\n')[line - 1]?.includes('\u00a0')
      ? 'It has a no-break space, as text copied from a web page does. Type its spaces again'
      : error.message;
    throw invalid(`${file}, line ${line}: this is not valid YAML or JSON. ${cause}.`);
  }
  try {
    return tree.toJS({ maxAliasCount: MOST_METERS });
  } catch (cause) {
    throw invalid(`${file}: ${cause.message}.`);
  }
}

async function textOf(file) {
  const bytes = await readInputFile(file, LARGEST_MB);
  if (!isUtf8(bytes)) throw invalid(`${file}: it is not UTF-8 text. Save it as UTF-8.`);
  // The parser takes a lone carriage return for part of the line.
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** Applies a YAML or JSON setup file. A refusal names the line of each problem. */
export async function applySetupFile(platform, file, { org, progress = () => {} } = {}) {
  const text = await textOf(file);
  const size = text.length / BYTES_A_RECORD;
  progress(`Reading ${file}`, size);
  const document = documentIn(file, text);
  const ref = document?.organisation?.ref;
  if (org && ref && org !== ref) throw invalid(`${file}: it sets up "${ref}", not "${org}".`);
  progress('Checking and saving', size);
  try {
    return await applySetup(platform, document, { baseDir: path.dirname(file) });
  } catch (error) {
    if (!(error instanceof SetupRefusal)) throw error;
    // The tree is many times the file's size, so it is parsed again rather than held meanwhile.
    const { tree, lineAt } = parseYaml(text);
    const placeOf = (one) => `${file}, line ${lineAt(offsetOfPath(tree, one.path))}`;
    throw invalid(listProblems(error.problems, placeOf));
  }
}
