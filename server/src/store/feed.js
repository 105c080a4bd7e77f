import { inBatches } from './batches.js';

/** Of these records, those that a viewer sees or once saw, as `{id, removed}`. */
export const findInFeed = (db, companyId, viewer, collection, ids) =>
  inBatches(ids, batch =>
    db
      .selectFrom('feed')
      .select(['id', 'removed'])
      .where('companyId', '=', companyId)
      .where('collection', '=', collection)
      .where('id', 'in', batch)
      .where('viewer', '=', viewer),
  );
