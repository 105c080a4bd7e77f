import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { addAttentionCommands } from './attention.js';
import { addBackupCommands } from './backup.js';
import { addCompanyCommand } from './company.js';
import { addDemoCommand } from './demo.js';
import { addDispatchCommands } from './dispatch.js';
import { addEngineerCommand } from './engineer.js';
import { addExportCommands } from './export.js';
import { addImportCommand } from './import.js';
import { addServeCommand } from './serve.js';

// Each command imports what it needs only when it runs, so `--help` is instant.
const COMMANDS = [
  addDemoCommand,
  addServeCommand,
  addCompanyCommand,
  addBackupCommands,
  addImportCommand,
  addExportCommands,
  addAttentionCommands,
  addDispatchCommands,
  addEngineerCommand,
];

export function createProgram() {
  const { description, version } = JSON.parse(
    readFileSync(new URL('../../../package.json', import.meta.url)),
  );
  const program = new Command('fieldjob')
    .description(description)
    .version(version)
    .showHelpAfterError('Add --help to see how the command is used.');
  for (const addCommand of COMMANDS) addCommand(program);
  return program;
}
