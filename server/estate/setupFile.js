import { isUtf8 } from 'node:buffer';
import path from 'node:path';
import { invalid } from '../support/errors.js';
import { readInputFile } from '../support/readInputFile.js';
import { applySetup } from './applySetup.js';
import { listProblems, SetupRefusal } from './setup/problems.js';
import { documentIn, lineFinder } from './setup/yaml.js';

const LARGEST_MB = 10;
const BYTES_A_RECORD = 50;

async function textOf(file) {
  const bytes = await readInputFile(file, LARGEST_MB);
  if (!isUtf8(bytes)) throw invalid(`${file}: it is not UTF-8 text. Save it as UTF-8.`);
  return new TextDecoder().decode(bytes);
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
    const lineOf = lineFinder(text);
    const placeOf = (one) => `${file}, line ${lineOf(one.path)}`;
    throw invalid(listProblems(error.problems, placeOf));
  }
}
