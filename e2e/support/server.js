import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { WEB_ROOT } from '../../server/src/cli/serve.js';
import { openStore } from '../../server/src/store/openStore.js';
import { makeFolder, removeFolder } from '../../server/test/support/server.js';

const COMMAND = fileURLToPath(
  new URL('../../server/bin/fieldjob.js', import.meta.url),
);

const listeningUrl = async child => {
  for await (const line of createInterface({ input: child.stdout })) {
    const [, url] = line.match(/^Listening on (\S+)/) ?? [];
    if (url) return url;
  }
  throw new Error('The server ended before it listened.');
};

/** `fieldjob serve` on a free port and an empty store, which is open here too. */
export async function serve({ webRoot = WEB_ROOT } = {}) {
  if (!existsSync(path.join(webRoot, 'index.html'))) {
    throw new Error(
      'There is no browser build. Run "npm run build:web" first.',
    );
  }
  const dataDir = await makeFolder();
  const store = await openStore({ dataDir });
  const flags = [
    '--port',
    '0',
    '--data',
    dataDir,
    '--web',
    webRoot,
    '--log-level',
    'error',
  ];
  const child = spawn(process.execPath, [COMMAND, 'serve', ...flags], {
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  const url = await listeningUrl(child);
  child.stdout.pipe(process.stderr);

  const close = async () => {
    child.kill();
    await Promise.all([exited, store.close()]);
    await removeFolder(dataDir);
  };
  return { url, store, dataDir, close };
}
