import { preparedForList, upsertRows } from '../store/batches.js';

const readReceipts = preparedForList((db, clientIds, companyId, engineerId) =>
  db
    .selectFrom('receipts')
    .select(['clientId', 'result'])
    .where('companyId', '=', companyId)
    .where('engineerId', '=', engineerId)
    .where('clientId', 'in', clientIds),
);

const keyOf = (engineerId, clientId) => `${engineerId}\n${clientId}`;

/** The first outcome of each write of these pushes, as `{find, keep, save}`. */
export async function loadReceipts({ db, companyId }, pushes) {
  const results = new Map();
  const newRows = [];
  for (const { engineer, writes } of pushes) {
    const clientIds = writes.map(({ clientId }) => clientId);
    const rows = await readReceipts(db, clientIds, companyId, engineer.id);
    for (const { clientId, result } of rows)
      results.set(keyOf(engineer.id, clientId), JSON.parse(result));
  }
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
