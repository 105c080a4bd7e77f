import { preparedForList } from './batches.js';

const readFeed = preparedForList((db, ids, companyId, viewer, collection) =>
  db
    .selectFrom('feed')
    .select(['id', 'removed'])
    .where('companyId', '=', companyId)
    .where('collection', '=', collection)
    .where('id', 'in', ids)
    .where('viewer', '=', viewer),
);

/** Of these records, those that a viewer sees or once saw, as `{id, removed}`. */
export const findInFeed = (db, companyId, viewer, collection, ids) =>
  readFeed(db, ids, companyId, viewer, collection);
