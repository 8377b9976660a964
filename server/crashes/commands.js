import { addCommand, withPlatform } from '../cli/command.js';
import { toIso } from '../support/calendar.js';
import { loadCrashes } from './crashReports.js';

const describe = ({ count, lastAt, platform, appVersion, message, stack }) =>
  `${count}× on ${platform} ${appVersion}, last at ${lastAt}\n${message}\n${stack}`.trimEnd();

async function listCrashes({ db }) {
  const crashes = (await loadCrashes(db)).map((row) => ({ ...row, lastAt: toIso(row.lastAt) }));
  return { value: crashes, text: crashes.map(describe).join('\n\n') || 'No crashes reported.' };
}

export const addCrashCommand = (program) =>
  addCommand(program, 'crashes', "list the app's crash reports, newest first").action(
    withPlatform(listCrashes),
  );
