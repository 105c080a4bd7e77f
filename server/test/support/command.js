import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { withStore } from '../../src/cli/options.js';
import { addCompany } from '../../src/companies.js';
import { eventually } from './eventually.js';
import { companyAt, makeFolder, removeFolder } from './server.js';

const BIN = fileURLToPath(new URL('../../bin/fieldjob.js', import.meta.url));

function start(args, env) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('FIELDJOB_'),
  );
  const child = spawn(process.execPath, [BIN, ...args], {
    env: { ...Object.fromEntries(inherited), ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Runs `fieldjob` to its end, and gives `{code, stdout, stderr}`. */
export const runCommand = (args, env) => start(args, env).ended;

/** `fieldjob serve` as a process. `stop(signal)` gives what `runCommand` would. */
async function spawnServer(env, args = []) {
  const { child, output, ended } = start(
    ['serve', '--port', '0', ...args],
    env,
  );
  const url = await eventually(() => {
    const [, address] = /^Listening on (\S+)$/m.exec(output.stdout) ?? [];
    assert.ok(address || child.exitCode !== null, 'the server did not start');
    return address;
  });
  assert.ok(url, output.stderr);
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, pid: child.pid, stop };
}

/** An empty store with one company, for real processes. All ends with the test `t`. */
export async function installation(t, database) {
  const folder = await makeFolder();
  const env = {
    FIELDJOB_DATA: folder,
    FIELDJOB_DATABASE_URL: await database?.createUrl(),
  };
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await removeFolder(folder);
  });
  const run = (...args) => runCommand(args, env);
  const company = await withStore(
    { data: folder, databaseUrl: env.FIELDJOB_DATABASE_URL },
    store => addCompany(store, 'Aire Services'),
  );

  async function serve(args, moreEnv) {
    const server = await spawnServer({ ...env, ...moreEnv }, args);
    servers.push(server);
    return { ...server, ...companyAt(server.url, company) };
  }

  return { folder, env, company, run, serve };
}

/** A self-signed certificate for 127.0.0.1, as the paths `{cert, key}`. */
export function makeCertificate(folder) {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...request.split(' '), '-out', cert, '-keyout', key],
    { stdio: 'ignore' },
  );
  return { cert, key };
}
