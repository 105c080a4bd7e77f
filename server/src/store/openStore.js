import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createPasswords } from '../auth/passwords.js';
import { openFiles } from './files.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

async function openDatabase({ dataDir, databaseUrl, inMemory }) {
  try {
    return await (databaseUrl
      ? openPostgres(databaseUrl)
      : openSqlite(inMemory ? ':memory:' : join(dataDir, 'fieldjob.sqlite')));
  } catch (error) {
    throw new Error(`Cannot open the database: ${error.message || error.code}`);
  }
}

/**
 * The migrated database and the files, as `{db, reader, transact, files,
 * passwords, announce, listen, close}`. `reader` is `db` for reads that must not
 * wait for a write. `inMemory` and a low `passwordCost` are for tests.
 */
export async function openStore(options) {
  await mkdir(options.dataDir, { recursive: true, mode: 0o700 });
  return {
    files: await openFiles(options.dataDir),
    passwords: createPasswords(options.passwordCost),
    ...(await openDatabase(options)),
  };
}
