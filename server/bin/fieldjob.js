#!/usr/bin/env node
import { createProgram } from '../src/cli/program.js';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(`fieldjob: ${error.message || error.code}`);
  process.exitCode = 1;
}
