import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { eventually } from '../../server/test/support/eventually.js';

// Nothing of the npm script that started us, and no Fieldjob setting, reaches a newcomer's shell.
const INHERITED =
  /^(FIELDJOB_|NODE_TEST_|npm_(?!config_(registry|cache|nodedir)$))/;

// SQLite compiles several times faster unoptimised.
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0', JOBS: 'max' };

/** A shell in `folder` that keeps its exported variables from one command to the next. */
export function openTerminal(folder, moreEnv) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !INHERITED.test(name)),
  );
  const options = {
    cwd: folder,
    env: { ...env, ...QUICK_COMPILE, FIELDJOB_LOG_LEVEL: 'warn', ...moreEnv },
  };
  const bashArguments = commands => [
    '-eo',
    'pipefail',
    '-c',
    `touch .exports; . ./.exports\n${commands}`,
  ];

  /** Gives what the commands print, and throws if one fails. */
  async function run(commands) {
    const { stdout } = await promisify(execFile)(
      'bash',
      bashArguments(`${commands}\nexport -p > .exports`),
      options,
    );
    return stdout;
  }

  /** Leaves a server running, and gives `{url, output, stop}` once it listens. */
  async function start(command) {
    const child = spawn('bash', bashArguments(`exec ${command}`), {
      ...options,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(child, 'exit');
    process.once('exit', () => child.kill());
    let output = '';
    child.stdout.on('data', text => (output += text));
    await eventually(() =>
      assert.ok(output.includes('Listening on') || child.exitCode !== null),
    );
    const [, url] =
      /^Listening on (\S+)/m.exec(output) ??
      assert.fail(`"${command}" ended early`);
    async function stop() {
      child.kill('SIGINT');
      await ended;
    }
    return { url, output, stop };
  }

  return { run, start };
}
