import { LIMITS } from '#domain/limits';
import { mime as mimeSchema } from '#domain/schemas/parts';
import { notFound, reject } from '../errors.js';
import { findInFeed } from '../store/feed.js';
import { findRecord } from '../store/records.js';
import { write } from '../store/write.js';
import { parse } from '../validation.js';
import { assertDeclaredSize } from './declaredSize.js';
import { isFileLate } from './lateFiles.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const PHOTO = { what: 'A photo', maxBytes: LIMITS.photoBytes };
const VIDEO = { what: 'A video', maxBytes: LIMITS.videoBytes };

const OWNER_COLLECTIONS = {
  form: ['submissions', 'ticketNotes'],
  vehicle_check: ['submissions'],
  expense: ['expenses'],
};

/** The file's form, note or expense, if that has arrived. */
async function findOwner(db, { company, engineer }, { ownerType, ownerId }) {
  for (const collection of OWNER_COLLECTIONS[ownerType]) {
    const owner = await findRecord(db, company.id, collection, ownerId);
    if (owner?.engineerId === engineer.id) return owner;
    if (owner) throw notFound('owner for this file');
  }
}

async function recordMedia(changes, session, fields) {
  await changes.load('media', 'id', [fields.id]);
  const stored = changes.get('media', fields.id);
  if (stored) return stored;
  const owner = await findOwner(changes.db, session, fields);
  return changes.save('media', {
    ...fields,
    remotePath: `/media/${encodeURIComponent(fields.id)}/file`,
    uploadState: 'done',
    engineerId: session.engineer.id,
    engineerName: session.engineer.displayName,
    sequence: changes.nextSequence(),
    receivedAt: changes.now,
    flags: owner && (await isFileLate(changes, owner)) ? ['late'] : [],
  });
}

/** The bytes reach the disk first and outside the company's lock; then the record. */
export async function receiveMedia(
  store,
  session,
  fields,
  { stream, type, declaredBytes },
) {
  const { company, engineer } = session;
  const mime = parse(mimeSchema, type, 'the type of file');
  const limit = mime.startsWith('video/') ? VIDEO : PHOTO;
  assertDeclaredSize(declaredBytes - MULTIPART_OVERHEAD_BYTES, limit);
  // A file for someone else's record is refused before its bytes are read.
  await findOwner(store.db, session, fields);

  const file = await store.files.save(
    company.id,
    'media',
    fields.id,
    stream,
    limit,
  );
  const upload = { ...fields, mime, ...file };
  const first = await write(store, company.id, changes =>
    recordMedia(changes, session, upload),
  );
  if (first.sha256 !== upload.sha256)
    await store.files.remove(company.id, 'media', upload);
  if (first.engineerId !== engineer.id)
    reject('id', `The id "${fields.id}" is not one of yours`);
  return first;
}

/** Engineers see their own files, and the photos on notes that they can see. */
export async function findVisibleMedia(db, { company, engineer }, id) {
  const media = await findRecord(db, company.id, 'media', id);
  if (!media || media.engineerId === engineer.id) return media;
  const [seen] = await findInFeed(db, company.id, engineer.id, 'ticketNotes', [
    media.ownerId,
  ]);
  return seen && !seen.removed ? media : undefined;
}
