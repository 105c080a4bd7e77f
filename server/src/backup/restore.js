import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { extract } from 'tar';
import { upsertRows } from '../store/batches.js';
import { renewEpoch, TABLE_KEYS } from '../store/tables.js';
import { reviseAccess } from './access.js';
import {
  FILES_FOLDER,
  holdsCompanies,
  MANIFEST,
  ROWS_AT_ONCE,
  schemaOf,
  tableFile,
} from './archive.js';

const TABLES = Object.keys(TABLE_KEYS);
const TABLE_FILES = TABLES.map(tableFile);
const UPLOAD = new RegExp(`^${FILES_FOLDER}/([0-9a-f]{2}/[0-9a-f]+)$`);

const damaged = (file, cause) =>
  new Error(
    `${file} is not a whole Fieldjob backup (${cause}). Nothing was changed.`,
  );

/** Takes out only what a backup holds, and gives its manifest and the names of its uploads. */
async function unpack(file, folder) {
  const uploads = [];
  const filter = (path, { type }) => {
    if (type !== 'File') return false;
    const [, upload] = UPLOAD.exec(path) ?? [];
    if (upload) uploads.push(upload);
    return Boolean(upload) || path === MANIFEST || TABLE_FILES.includes(path);
  };
  try {
    extract({
      file,
      cwd: folder,
      filter,
      strict: true,
      preserveOwner: false,
      sync: true,
    });
    const manifest = JSON.parse(await readFile(join(folder, MANIFEST)));
    if (uploads.length !== manifest.files) throw new Error('files are missing');
    return { manifest, uploads };
  } catch (error) {
    throw damaged(
      file,
      error.code === 'ENOENT' ? 'it has no manifest' : error.message,
    );
  }
}

/** Stores what `revise` makes of each row in `file`, and gives how many it read. */
async function loadTable(db, table, file, revise = row => row) {
  let count = 0;
  const rows = [];
  const insert = () =>
    upsertRows(db, table, rows.splice(0).map(revise).filter(Boolean));
  await db.deleteFrom(table).execute();
  for await (const line of createInterface({ input: createReadStream(file) })) {
    count += 1;
    if (rows.push(JSON.parse(line)) === ROWS_AT_ONCE) await insert();
  }
  await insert();
  return count;
}

/** Brings back a backup, all or nothing, under a new epoch. Gives its manifest, with any `newKeys`. */
export async function restore(
  { db, files, announce },
  file,
  { replace, ...accessOptions },
) {
  if (!replace && (await holdsCompanies(db))) {
    throw new Error(
      'This server already holds a company. Restore into an empty --data folder or database, or add --replace to discard what is here.',
    );
  }
  const folder = await mkdtemp(join(dirname(files.root), '.restore-'));
  try {
    const { manifest, uploads } = await unpack(file, folder);
    if (manifest.schema !== (await schemaOf(db))) {
      throw new Error(
        `${file} is from another version of Fieldjob. Restore it with that version, then upgrade.`,
      );
    }
    // A file is named by its content, so putting it in place harms nothing if the rest fails.
    for (const upload of uploads) {
      await mkdir(dirname(join(files.root, upload)), { recursive: true });
      await rename(
        join(folder, FILES_FOLDER, upload),
        join(files.root, upload),
      );
    }
    const newKeys = await db.transaction().execute(async transaction => {
      const access = await reviseAccess(transaction, accessOptions);
      for (const table of TABLES) {
        const count = await loadTable(
          transaction,
          table,
          join(folder, tableFile(table)),
          access.revisers[table],
        );
        if (count !== manifest.rows[table])
          throw damaged(file, `rows of ${table} are missing`);
      }
      await renewEpoch(transaction);
      return access.newKeys;
    });
    await announce({});
    return { ...manifest, newKeys };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
