import { padded, preparedForList, upsertRows } from '../store/batches.js';

const readReceipts = preparedForList(
  (db, clientIds, companyId, ...engineerIds) =>
    db
      .selectFrom('receipts')
      .select(['engineerId', 'clientId', 'result'])
      .where('companyId', '=', companyId)
      .where('engineerId', 'in', engineerIds)
      .where('clientId', 'in', clientIds),
);

const keyOf = (engineerId, clientId) => `${engineerId}\n${clientId}`;

/** The first outcome of each write of these pushes, as `{find, keep, save}`. */
export async function loadReceipts({ db, companyId }, pushes) {
  const rows = await readReceipts(
    db,
    pushes.flatMap(({ writes }) => writes.map(({ clientId }) => clientId)),
    companyId,
    ...padded(pushes.map(({ engineer }) => engineer.id)),
  );
  const results = new Map(
    rows.map(row => [
      keyOf(row.engineerId, row.clientId),
      JSON.parse(row.result),
    ]),
  );
  const newRows = [];
  return {
    find: (engineerId, clientId) => results.get(keyOf(engineerId, clientId)),
    keep(engineerId, clientId, result) {
      results.set(keyOf(engineerId, clientId), result);
      newRows.push({
        companyId,
        engineerId,
        clientId,
        result: JSON.stringify(result),
      });
    },
    save: () => upsertRows(db, 'receipts', newRows),
  };
}
