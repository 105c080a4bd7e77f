import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { addCompanyCommand } from './company.js';
import { addServeCommand } from './serve.js';

// Each command imports what it needs only when it runs, so `--help` is instant.
const COMMANDS = [addServeCommand, addCompanyCommand];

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
