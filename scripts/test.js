// Runs every test, or the suites named: domain, server, app, e2e.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ensureBrowser } from './lib/ensureBrowser.js';
import { prepare } from './lib/prepare.js';
import { root } from './lib/bundle.js';
import { fail, node, npm } from './lib/run.js';

// Each test file brings a server or a browser of its own, which needs a core too.
const workers = Math.min(4, Math.max(2, availableParallelism() - 1));
const resultsFile = path.join(root, 'build', 'test-results');

const testFilesIn = folder =>
  readdirSync(path.join(root, folder), { recursive: true })
    .filter(name => name.endsWith('.test.js'))
    .filter(
      name =>
        process.env.FIELDJOB_CHECK_DATA || !name.endsWith('.data.test.js'),
    )
    .map(name => path.join(folder, name));

const nodeSuite = folder => ({
  start: () =>
    node(
      '--test',
      `--test-concurrency=${workers}`,
      '--test-reporter=spec',
      '--test-reporter-destination=stdout',
      '--test-reporter=tap',
      `--test-reporter-destination=${resultsFile}`,
      ...testFilesIn(folder),
    ),
  count: tap => {
    const total = name =>
      Number(new RegExp(`^# ${name} (\\d+)`, 'm').exec(tap)[1]);
    return [
      total('pass'),
      total('fail') + total('cancelled'),
      total('skipped'),
    ];
  },
});

const jestSuite = {
  start: () =>
    npm(
      'test',
      '--silent',
      '-w',
      'app',
      '--',
      `--maxWorkers=${workers}`,
      '--json',
      `--outputFile=${resultsFile}`,
    ),
  count: json => {
    const results = JSON.parse(json);
    return [
      results.numPassedTests,
      results.numFailedTests + results.numRuntimeErrorTestSuites,
      results.numPendingTests,
    ];
  },
};

const SUITES = {
  domain: nodeSuite('domain/test'),
  server: nodeSuite('server/test'),
  app: jestSuite,
  e2e: nodeSuite('e2e'),
};

const names =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find(name => !SUITES[name]);
if (unknown)
  fail(`No suite "${unknown}". Choose from ${Object.keys(SUITES).join(', ')}.`);

prepare();
if (names.includes('e2e')) await ensureBrowser();
mkdirSync(path.dirname(resultsFile), { recursive: true });

let totals = [0, 0, 0];
let allSucceeded = true;
for (const name of names) {
  rmSync(resultsFile, { force: true });
  allSucceeded = SUITES[name].start() && allSucceeded;
  if (!existsSync(resultsFile)) fail(`The ${name} tests did not finish.`);
  const counts = SUITES[name].count(readFileSync(resultsFile, 'utf8'));
  totals = totals.map((total, index) => total + counts[index]);
}

const [passed, failed, skipped] = totals;
console.log(`\n${passed} passed, ${failed} failed, ${skipped} skipped`);
if (skipped > 0 && process.env.FIELDJOB_NO_SKIPS)
  fail('FIELDJOB_NO_SKIPS is set, so no test may be skipped.');
process.exitCode = allSucceeded ? 0 : 1;
