import { existsSync } from 'node:fs';
import {
  mkdtemp,
  open,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { sql } from 'kysely';
import { create } from 'tar';
import { TABLE_KEYS } from '../store/tables.js';
import {
  FILES_FOLDER,
  holdsCompanies,
  MANIFEST,
  ROWS_AT_ONCE,
  schemaOf,
  tableFile,
} from './archive.js';

const FILE_COLLECTIONS = ['media', 'documents'];

async function* batchesOf(db, table, key) {
  const keyColumns = sql.join(key.map(column => sql.ref(column)));
  const inOrder = db
    .selectFrom(table)
    .selectAll()
    .orderBy(keyColumns)
    .limit(ROWS_AT_ONCE);
  let rows = await inOrder.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map(column => rows.at(-1)[column]));
    rows = await inOrder.where(sql`(${keyColumns}) > (${last})`).execute();
  }
}

const filePathsIn = (rows, files) =>
  rows
    .filter(({ collection }) => FILE_COLLECTIONS.includes(collection))
    .flatMap(({ companyId, collection, body }) => {
      const record = JSON.parse(body);
      return record.sha256 ? files.pathOf(companyId, collection, record) : [];
    });

/** Writes every table as it stood at one moment, and gives the row counts and the files that the rows name. */
async function writeTables(db, files, folder) {
  const counts = {};
  const paths = [];
  async function* linesOf(table, key) {
    counts[table] = 0;
    for await (const rows of batchesOf(db, table, key)) {
      counts[table] += rows.length;
      if (table === 'records') paths.push(...filePathsIn(rows, files));
      yield rows.map(row => `${JSON.stringify(row)}\n`).join('');
    }
  }
  for (const [table, key] of Object.entries(TABLE_KEYS)) {
    await writeFile(join(folder, tableFile(table)), linesOf(table, key));
  }
  return { counts, paths };
}

async function flush(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Safe while servers run. `file` appears only once it is whole. Gives `{records, files, missingFiles}`. */
export async function backUp({ db, files }, file) {
  if (!(await holdsCompanies(db))) {
    throw new Error(
      'There is no company here to back up. Check --data and --database-url.',
    );
  }
  const folder = await mkdtemp(
    join(dirname(resolve(file)), '.fieldjob-backup-'),
  );
  try {
    const { counts, paths } = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(snapshot => writeTables(snapshot, files, folder));
    const present = paths
      .filter(existsSync)
      .map(path => join(FILES_FOLDER, relative(files.root, path)));
    const manifest = {
      madeAt: new Date(),
      schema: await schemaOf(db),
      rows: counts,
      files: present.length,
    };
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
    await symlink(files.root, join(folder, FILES_FOLDER), 'junction');

    const partial = join(folder, 'partial');
    await create(
      {
        file: partial,
        cwd: folder,
        mode: 0o600,
        gzip: { level: 1 },
        strict: true,
      },
      [MANIFEST, ...Object.keys(counts).map(tableFile), ...present],
    );
    await flush(partial);
    await rename(partial, file);
    return {
      records: counts.records,
      files: present.length,
      missingFiles: paths.length - present.length,
    };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
