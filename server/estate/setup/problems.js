import { Refusal } from '../../support/errors.js';

const MOST_SHOWN = 20;

/** One line for each problem, or for the first of them where there are many. */
export function listProblems(problems, placeOf) {
  const lines = problems.slice(0, MOST_SHOWN).map((one) => `${placeOf(one)}: ${one.message}`);
  if (problems.length > MOST_SHOWN) lines.push(`And ${problems.length - MOST_SHOWN} more.`);
  return lines.join('\n');
}

/** Each problem is `{path, message}`, so that the reader of a file can turn paths into lines. */
export class SetupRefusal extends Refusal {
  constructor(problems) {
    super(
      400,
      'invalid',
      listProblems(problems, ({ path }) => path.join('.') || 'setup'),
    );
    this.problems = problems;
  }
}

export const problemAt = (path, message) => new SetupRefusal([{ path, message }]);

/** Runs `work`, placing at `path` any refusal that has no place yet. */
export function at(path, work) {
  try {
    return work();
  } catch (error) {
    const unplaced = error instanceof Refusal && !(error instanceof SetupRefusal);
    throw unplaced ? problemAt(path, error.message) : error;
  }
}

/** Runs `work(item, path)` on every item, then refuses with all the problems that it met. */
export function checkEach(items, path, work) {
  const problems = [];
  for (const [index, item] of (items ?? []).entries()) {
    try {
      at([...path, index], () => work(item, [...path, index]));
    } catch (error) {
      if (!(error instanceof SetupRefusal)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new SetupRefusal(problems);
}
