import { InvalidArgumentError, Option } from 'commander';
import { addCommand, chosenEstate, withPlatform } from '../cli/command.js';
import { showProgress } from '../cli/progress.js';
import { isTimeZone } from '../support/calendar.js';
import { describeMeters, describeReadings } from './describeImports.js';
import { FILE_UNITS, unitCalled } from './readings/values.js';

/** An option's parser from a function that gives nothing for text it cannot take. */
const parser = (wayOut, read) => (text, earlier) => {
  const value = read(text, earlier);
  if (!value) throw new InvalidArgumentError(wayOut);
  return value;
};

const parseUnit = parser(`Give one of ${FILE_UNITS.join(', ')}.`, unitCalled);
const parseZone = parser(
  'Give a zone such as UTC or Europe/Paris.',
  (text) => isTimeZone(text) && text,
);
const parseMinutes = parser(
  'Give a whole number of minutes, up to 44640 (31 days).',
  (text) => /^\d+$/.test(text) && text <= 44_640 && Number(text),
);
const parseWhere = parser('Give it as COLUMN=TEXT.', (given, earlier = []) => {
  const [, column, text] = /^([^=]+)=(.+)$/.exec(given) ?? [];
  return column && [...earlier, { column, text: text.trim() }];
});

const choose = (flags, description, choices) => new Option(flags, description).choices(choices);

const addImport = (parent, usage, description) =>
  addCommand(parent, usage, description)
    .addOption(choose('--date-order <order>', 'how to read 01/02/2024', ['dmy', 'mdy']))
    .addOption(choose('--decimal <mark>', 'how to read 1,234', ['point', 'comma']));

export function addImportCommands(program) {
  const parent = program.command('import').description('load meters or readings from CSV');

  addImport(parent, 'meters <file>', 'meters, tenants and occupancy, one row a stay').action(
    withPlatform(async (platform, options, file) => {
      const { importMeters } = await import('./importMeters.js');
      const estate = await chosenEstate(platform, options);
      const value = await importMeters(platform, estate, file, {
        ...options,
        progress: showProgress,
      });
      return { value, text: describeMeters(value) };
    }),
  );

  const kinds = ['register', 'interval', 'power'];
  addImport(parent, 'readings <file>', "one meter's readings, from a meter's or portal's export")
    .requiredOption('--meter <serial>', 'the meter that they belong to')
    .addOption(
      choose(
        '--as <kind>',
        'a running count, use per row or mean power',
        kinds,
      ).makeOptionMandatory(),
    )
    .requiredOption('--unit <unit>', `the file's unit: ${FILE_UNITS.join(', ')}`, parseUnit)
    .option('--time <columns>', 'the time column, or date,time: headings or numbers from 1')
    .option('--value <column>', 'the value column: its heading or number')
    .option(
      '--where <column=text>',
      'only rows whose cell starts with this; repeatable',
      parseWhere,
    )
    .option('--zone <zone>', "the zone of times with no offset (default: the site's)", parseZone)
    .addOption(choose('--stamp <edge>', 'what a time marks', ['start', 'end']).default('start'))
    .option('--minutes <n>', "each row's interval (default: the rows' spacing)", parseMinutes)
    .addOption(choose('--zeros <rule>', 'whether a register of 0 is a reading', ['keep', 'skip']))
    .option('--dry-run', 'show the result and store nothing')
    .action(
      withPlatform(async (platform, options, file) => {
        const { importReadings } = await import('./importReadings.js');
        const estate = await chosenEstate(platform, options);
        const value = await importReadings(platform, estate, file, {
          ...options,
          progress: showProgress,
        });
        return { value, text: describeReadings(value) };
      }),
    );
}
