import { countOf, formatNumber } from '#rules/formatNumbers';
import { addCommand, withPlatform } from '../cli/command.js';

const ROWS_BETWEEN_REPORTS = 100_000;

function progressReporter() {
  let reportedAt = 0;
  return (rows) => {
    if (rows - reportedAt < ROWS_BETWEEN_REPORTS) return;
    reportedAt = rows;
    process.stderr.write(`${countOf(rows, 'row')} copied…\n`);
  };
}

const defaultFile = (now) =>
  `emc-backup-${new Date(now).toISOString().replace(/[-:]|\.\d+/g, '')}.sqlite`;

async function backupAction(platform, options, file = defaultFile(platform.now())) {
  const { backUp } = await import('./backUp.js');
  const value = await backUp(platform, file, { ...options, onProgress: progressReporter() });
  const size = `${formatNumber(Math.ceil(value.bytes / 1e5) / 10)} MB`;
  return { value, text: `Backed up ${value.organisations.join(', ')} to ${file} (${size}).` };
}

async function restoreAction(platform, options, file) {
  const { restore } = await import('./restore.js');
  const value = await restore(platform, file, { ...options, onProgress: progressReporter() });
  return { value, text: `Restored ${value.organisations.join(', ')} from ${file}.` };
}

export function addBackupCommands(program) {
  addCommand(program, 'backup [file]', 'copy all the data, or one organisation, to a file')
    .option('--force', 'overwrite the file')
    .action(withPlatform(backupAction));

  addCommand(program, 'restore <file>', 'load a backup into SQLite or PostgreSQL')
    .option('--replace', 'erase an organisation that is already there')
    .action(withPlatform(restoreAction));
}
