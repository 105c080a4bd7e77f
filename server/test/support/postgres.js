import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { eventually } from './eventually.js';

const DEBIAN_HOME = '/usr/lib/postgresql';
// PostgreSQL refuses to run as root.
const OWNER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

export const POSTGRES_BIN = [
  ...process.env.PATH.split(delimiter),
  ...(existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : []).map(version =>
    join(DEBIAN_HOME, version, 'bin'),
  ),
].find(folder =>
  ['initdb', 'postgres'].every(name => existsSync(join(folder, name))),
);

/** A throwaway cluster on a socket in its own folder, so no port can clash. */
export async function startPostgres({ fsync = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'fieldjob-pg-'));
  if (OWNER) chownSync(folder, OWNER.uid, OWNER.gid);
  const asOwner = { ...OWNER, cwd: folder, stdio: 'ignore' };
  const urlOf = name => `postgres://fieldjob@/${name}?host=${folder}`;
  let server;
  let databases = 0;

  async function query(text) {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    await client.query(text).finally(() => client.end());
  }

  async function start() {
    const flags = [
      '-D',
      'data',
      '-k',
      folder,
      '-h',
      '',
      '-c',
      `fsync=${fsync}`,
    ];
    server = spawn(join(POSTGRES_BIN, 'postgres'), flags, asOwner);
    await eventually(() => query('select 1'));
  }

  /** Stops at once with no checkpoint, as a crash would. */
  async function stop() {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  async function createDatabase() {
    const name = `test${(databases += 1)}`;
    await query(`create database ${name}`);
    return urlOf(name);
  }

  async function remove() {
    await stop();
    rmSync(folder, { recursive: true, force: true });
  }

  execFileSync(
    join(POSTGRES_BIN, 'initdb'),
    [
      '-D',
      'data',
      '-U',
      'fieldjob',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    ],
    asOwner,
  );
  process.once('exit', () => server.kill('SIGQUIT'));
  await start();
  return { createDatabase, start, stop, remove };
}
