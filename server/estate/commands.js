import { addCommand, withPlatform } from '../cli/command.js';
import { showProgress } from '../cli/progress.js';
import { describeChanges } from './describeChanges.js';

export function addSetupCommand(program) {
  addCommand(program, 'setup <file>', 'create or update an organisation from YAML or JSON').action(
    withPlatform(async (platform, { org }, file) => {
      const { applySetupFile } = await import('./setupFile.js');
      const value = await applySetupFile(platform, file, { org, progress: showProgress });
      return { value, text: describeChanges(value) };
    }),
  );
}
