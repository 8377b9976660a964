import { InvalidArgumentError } from 'commander';
import { settingsFrom } from '../settings.js';
import { invalid } from '../support/errors.js';

/** The database's code is most of a command's start-up, so help and usage errors go without it. */
export const openPlatform = async (settings) =>
  (await import('../platform.js')).openPlatform(settings);

/** Adds a subcommand with the options that every command takes. */
export const addCommand = (parent, usage, description) =>
  parent
    .command(usage)
    .description(description)
    .option('--data <dir>', 'the data folder (default: ./data, or PostgreSQL at DATABASE_URL)')
    .option('--org <ref>', 'the organisation, where there are several')
    .option('--json', 'print one JSON value');

export function settingsFor({ data, publicUrl }) {
  return {
    ...settingsFrom(process.env),
    ...(data && { dataDir: data, databaseUrl: null }),
    ...(publicUrl && { publicUrl }),
  };
}

/** Prints `{value, text}`: the value under --json, otherwise the text. */
export function printResult(options, { value, text }) {
  process.stdout.write(`${options.json ? JSON.stringify(value) : text}\n`);
}

/** An action that gets `(platform, options, ...arguments)` and gives `{value, text}` to print. */
export const withPlatform =
  (work) =>
  async (...given) => {
    const command = given.at(-1);
    const options = command.opts();
    // One statement of a large restore can take longer than a server should ever wait.
    const platform = await openPlatform({ ...settingsFor(options), queryTimeoutMs: 0 });
    try {
      printResult(options, await work(platform, options, ...command.processedArgs));
    } finally {
      await platform.close();
    }
  };

/** The estate of the organisation that --org names, or of the only one. */
export async function chosenEstate(platform, { org }) {
  const all = await platform.db.selectFrom('organisations').select(['id', 'ref']).execute();
  const matches = org ? all.filter(({ ref }) => ref === org) : all;
  if (matches.length === 1) return platform.estates.get(matches[0].id);
  if (all.length === 0) throw invalid('There is no organisation yet. Run "emc setup FILE" first.');
  const refs = all.map(({ ref }) => ref).join(', ');
  throw invalid(
    `${org ? `No organisation is called "${org}". ` : ''}Give --org with one of: ${refs}.`,
  );
}

export function parsePort(value) {
  if (!/^\d+$/.test(value) || Number(value) > 65535) {
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  }
  return Number(value);
}

export function parseOrigin(value) {
  const url = URL.canParse(value) && new URL(value);
  if (!url || !/^https?:$/.test(url.protocol) || url.pathname !== '/') {
    throw new InvalidArgumentError(
      'Give an address with no path, such as https://energy.example.com.',
    );
  }
  return url.origin;
}
