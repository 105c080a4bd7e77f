import { LIMITS } from '#domain/limits';
import { mime as mimeSchema } from '#domain/schemas/parts';
import { ApiError, notFound, reject, tooLarge } from './errors.js';
import { isFileLate } from './lateFiles.js';
import { findInFeed } from './store/feed.js';
import { findRecord } from './store/records.js';
import { write } from './store/write.js';
import { parse } from './validation.js';

const UNKNOWN_TYPE = 'application/octet-stream';
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const PHOTO = { what: 'A photo', maxBytes: LIMITS.photoBytes };
const VIDEO = { what: 'A video', maxBytes: LIMITS.videoBytes };
const DOCUMENT = { what: 'A document', maxBytes: LIMITS.documentBytes };

const OWNER_COLLECTIONS = {
  form: ['submissions', 'ticketNotes'],
  vehicle_check: ['submissions'],
  expense: ['expenses'],
};

/** Refuses at once what says that it is too big; the rest is counted as it comes. */
function assertDeclaredSize(declaredBytes, { what, maxBytes }) {
  if (declaredBytes > maxBytes) throw tooLarge(what, maxBytes);
}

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

/** Done under the company's lock, since an upload may be bringing the same bytes back. */
export async function dropFormerBytes(store, former) {
  const { companyId, id, sha256 } = former;
  if (!sha256) return;
  await write(store, companyId, async changes => {
    await changes.load('documents', 'id', [id]);
    if (changes.get('documents', id)?.sha256 !== sha256)
      await store.files.remove(companyId, 'documents', former);
  });
}

export async function receiveDocument(
  store,
  companyId,
  id,
  { stream, type, declaredBytes },
) {
  if (!(await findRecord(store.db, companyId, 'documents', id)))
    throw notFound('document');
  assertDeclaredSize(declaredBytes, DOCUMENT);
  const mime = parse(mimeSchema, type ?? UNKNOWN_TYPE, 'Content-Type');
  const file = await store.files.save(
    companyId,
    'documents',
    id,
    stream,
    DOCUMENT,
  );

  const { before, after } = await write(store, companyId, async changes => {
    await changes.load('documents', 'id', [id]);
    const stored = changes.get('documents', id);
    if (!stored) throw notFound('document');
    if (!store.files.has(companyId, 'documents', { id, ...file })) {
      throw new ApiError(
        503,
        'unavailable',
        'Another upload replaced this file at the same moment. Send it again.',
      );
    }
    const typed = stored.mime === UNKNOWN_TYPE ? { ...stored, mime } : stored;
    return {
      before: stored,
      after: changes.update('documents', { ...typed, ...file }),
    };
  });
  await dropFormerBytes(store, before);
  return after;
}
