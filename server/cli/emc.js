#!/usr/bin/env node
import { Command } from 'commander';
import { addAccountCommands } from '../accounts/commands.js';
import { addCrashCommand } from '../crashes/commands.js';
import { asOutage } from '../db/outages.js';
import { addDemoCommand } from '../demo/commands.js';
import { addSetupCommand } from '../estate/commands.js';
import { addImportCommands } from '../imports/commands.js';
import { addBackupCommands } from '../operations/commands.js';
import { addServeCommand } from './serveCommand.js';

const program = new Command('emc').description('Energy monitoring and tenant billing');
addDemoCommand(program);
addServeCommand(program);
addSetupCommand(program);
addImportCommands(program);
addAccountCommands(program);
addBackupCommands(program);
addCrashCommand(program);

try {
  await program.parseAsync();
} catch (thrown) {
  const error = asOutage(thrown) ?? thrown;
  // Refusals and system errors carry a code and explain themselves; anything else is our fault.
  const message = error.code ? error.message : error.stack;
  process.stderr.write(`emc: ${message}\n`);
  if (process.argv.includes('--json')) {
    process.stdout.write(`${JSON.stringify({ code: error.code ?? 'failed', message })}\n`);
  }
  process.exitCode = 1;
}
