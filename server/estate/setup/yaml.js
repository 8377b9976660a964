import { FAILSAFE_SCHEMA, loadAll, types } from 'js-yaml';
import { invalid } from '../../support/errors.js';

const MOST_VALUES = 5_000_000;

const OPTIONS = {
  // Values stay text until the setup schema reads them, so that serial 00123 keeps its zeros.
  schema: FAILSAFE_SCHEMA.extend({ implicit: [types.null, types.merge] }),
  maxTotalMergeKeys: MOST_VALUES,
};

/** Aliases of aliases can make a few lines stand for more than could ever be checked. */
function isTooLarge(document) {
  const unopened = [document];
  for (let count = 0; unopened.length > 0;) {
    for (const value of Object.values(unopened.pop() ?? {})) {
      if ((count += 1) > MOST_VALUES) return true;
      if (typeof value === 'object') unopened.push(value);
    }
  }
  return false;
}

function refusalOf(file, text, { mark, reason }) {
  // A missing colon shows only on the line after it.
  const lines = text.split(/\r\n?|\n/).slice(Math.max(0, mark.line - 1), mark.line + 1);
  const hint = /(^ *|:)\u00a0/m.test(lines.join('\n'))
    ? ' There is a no-break space here or on the line above, as in text copied from a web page.'
    : ` The line is ${JSON.stringify(lines.at(-1).trim().slice(0, 60))}.`;
  return invalid(
    `${file}, line ${mark.line + 1}: this is not valid YAML or JSON: ${reason}.${hint}`,
  );
}

/** The one document in YAML or JSON `text`. */
export function documentIn(file, text) {
  let documents;
  try {
    documents = loadAll(text, OPTIONS).filter((document) => document !== null);
  } catch (error) {
    throw error.mark ? refusalOf(file, text, error) : error;
  }
  if (documents.length > 1) {
    throw invalid(`${file}: it has several documents. Give each organisation its own file.`);
  }
  if (isTooLarge(documents)) throw invalid(`${file}: its aliases repeat too much. Split it up.`);
  return documents[0];
}

/** The parser's nodes as `{line, value, children}`. A mapping's children are key, value, key… */
function treeOf(text) {
  const open = [{ children: [] }];
  function listener(event, { line, result }) {
    if (event === 'open') return open.push({ line: line + 1, children: [] });
    const node = Object.assign(open.pop(), { value: result });
    // A node that was first tried as a key is reported twice, one inside the other.
    const [first, second] = node.children;
    open.at(-1).children.push(first && !second && first.value === result ? first : node);
  }
  loadAll(text, { ...OPTIONS, listener });
  return open[0].children.find(({ value }) => value !== null);
}

/** Gives a function from a path of keys to the line of the deepest part of it that `text` has. */
export function lineFinder(text) {
  const root = treeOf(text);
  return (keys) => {
    let node = root;
    let line = root?.children[0]?.line ?? 1;
    for (const key of keys) {
      const { children = [], value } = node ?? {};
      const isList = Array.isArray(value);
      const index = isList
        ? key
        : children.findIndex((child, at) => at % 2 === 0 && child.value === key);
      if (!children[index]) break;
      ({ line } = children[index]);
      node = children[isList ? index : index + 1];
    }
    return line;
  };
}
