import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { sha256 } from '../auth/secrets.js';
import { reject, tooLarge } from '../errors.js';

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

async function withFile(path, flags, work) {
  const handle = await open(path, flags);
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
}

// Windows cannot open a folder, and needs no such flush.
const syncFolder = async folder =>
  process.platform === 'win32' ||
  withFile(folder, 'r', handle => handle.sync());

/** Clears what a crash left. Other processes may be uploading here now. */
async function clearAbandoned(folder) {
  for (const name of await readdir(folder)) {
    const info = await stat(join(folder, name)).catch(() => undefined);
    if (Date.now() - info?.mtimeMs > ABANDONED_AFTER_MS) {
      await rm(join(folder, name), { force: true });
    }
  }
}

async function* chunksOf(source) {
  try {
    // The request must outlive a refusal, to carry the reply.
    yield* source.iterator({ destroyOnReturn: false });
  } catch {
    reject('file', 'file ended before it was complete');
  }
}

async function copyWithin(source, handle, { what, maxBytes }) {
  const hash = createHash('sha256');
  let bytes = 0;
  for await (const chunk of chunksOf(source)) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw tooLarge(what, maxBytes);
    hash.update(chunk);
    await handle.appendFile(chunk);
  }
  if (!bytes) reject('file', 'file is empty');
  await handle.sync();
  return { bytes, sha256: hash.digest('hex') };
}

/**
 * Uploaded bytes. A file's name is a hash of its owner and its content, so no
 * id can pick a path, and a file that is in place never changes.
 */
export async function openFiles(dataDir) {
  const root = resolve(dataDir, 'files');
  const incoming = resolve(dataDir, 'incoming');
  await mkdir(root, { recursive: true });
  await mkdir(incoming, { recursive: true });
  await clearAbandoned(incoming);

  function pathOf(companyId, collection, record) {
    const name = sha256(
      JSON.stringify([companyId, collection, record.id, record.sha256]),
    );
    return join(root, name.slice(0, 2), name);
  }

  /** Streams to disk, and gives `{bytes, sha256}` once a crash cannot lose it. */
  async function save(companyId, collection, id, source, limit) {
    const partial = join(incoming, randomUUID());
    try {
      const file = await withFile(partial, 'wx', handle =>
        copyWithin(source, handle, limit),
      );
      const path = pathOf(companyId, collection, { id, ...file });
      if (await mkdir(dirname(path), { recursive: true }))
        await syncFolder(root);
      await rename(partial, path);
      await syncFolder(dirname(path));
      return file;
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
  }

  const remove = (companyId, collection, record) =>
    rm(pathOf(companyId, collection, record), { force: true });

  const has = (companyId, collection, record) =>
    existsSync(pathOf(companyId, collection, record));

  return { root, pathOf, save, has, remove };
}
