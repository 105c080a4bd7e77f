import { LIMITS } from '#domain/limits';
import { mime as mimeSchema } from '#domain/schemas/parts';
import { ApiError, notFound } from '../errors.js';
import { findRecord } from '../store/records.js';
import { write } from '../store/write.js';
import { parse } from '../validation.js';
import { assertDeclaredSize } from './declaredSize.js';

const UNKNOWN_TYPE = 'application/octet-stream';
const DOCUMENT = { what: 'A document', maxBytes: LIMITS.documentBytes };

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
