import { isDeepStrictEqual } from 'node:util';
import { checkLeave, checkLeaveStillStands } from '#domain/leave';
import { OFFICE_SCHEMAS, REVIEW_SCHEMAS } from '#domain/schemas/office';
import { assertValid, notFound, reject } from '../errors.js';
import { findRecord } from '../store/records.js';
import { write } from '../store/write.js';
import { parse } from '../validation.js';
import { applyRecords, prepareRecords } from './put.js';

/** A field may be sent back as it was, but a misspelt one must not pass silently. */
function assertChangeable(schema, stored, patch) {
  const field = Object.keys(patch).find(key =>
    key === 'id'
      ? patch.id !== stored.id
      : !Object.hasOwn(schema.properties, key) &&
        !isDeepStrictEqual(patch[key], stored[key]),
  );
  if (field)
    reject(field, `${field} is not a field that the office can change`);
}

async function checkExpenseDecision(
  changes,
  { state, receiptMediaId, engineerId },
) {
  if (state !== 'approved' || !receiptMediaId) return;
  await changes.load('media', 'id', [receiptMediaId]);
  if (changes.get('media', receiptMediaId)?.engineerId !== engineerId) {
    reject(
      'state',
      'An expense cannot be approved before its receipt has arrived',
    );
  }
}

async function checkLeaveDecision(changes, request, stored) {
  assertValid(checkLeaveStillStands(stored));
  if (request.status !== 'approved') return;
  // Declined leave gave up its dates, which may have been asked for again.
  await changes.load('leave', 'engineerId', [request.engineerId]);
  assertValid(checkLeave(request, { requests: changes.all('leave') }));
}

const DECISIONS = {
  expenses: { field: 'state', check: checkExpenseDecision },
  leave: { field: 'status', check: checkLeaveDecision },
};

async function review(changes, collection, stored, patch) {
  assertChangeable(REVIEW_SCHEMAS[collection], stored, patch);
  const record = { ...stored, ...parse(REVIEW_SCHEMAS[collection], patch) };
  const decision = DECISIONS[collection];
  if (decision && record[decision.field] !== stored[decision.field]) {
    await decision.check(changes, record, stored);
    record.decidedAt = changes.now;
  }
  changes.update(collection, record);
}

function merged(collection, stored, patch) {
  assertChangeable(OFFICE_SCHEMAS[collection], stored, patch);
  return parse(OFFICE_SCHEMAS[collection], { ...stored, ...patch });
}

/** Changes some fields of one record, and gives the record as it then is. */
export async function patchRecord(store, companyId, collection, id, patch) {
  const seen = await findRecord(store.db, companyId, collection, id);
  if (!seen) throw notFound(`record in ${collection}`);
  const isReview = collection in REVIEW_SCHEMAS && seen.senderRole !== 'office';
  const prepared =
    !isReview &&
    (await prepareRecords(
      store,
      companyId,
      collection,
      [merged(collection, seen, patch)],
      patch,
    ));

  return write(store, companyId, async changes => {
    await changes.load(collection, 'id', [id]);
    const stored = changes.get(collection, id);
    if (!stored) throw notFound(`record in ${collection}`);
    if (isReview) await review(changes, collection, stored, patch);
    else {
      const value = merged(collection, stored, patch);
      await applyRecords({ changes, patch, ...prepared }, collection, [
        { value },
      ]);
    }
    return changes.get(collection, id);
  });
}
