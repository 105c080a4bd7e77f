// What the server's answer to each write does to the phone's tables.
import { noticeConflict } from './notices';
import { dropWrite, isRefused, isSameRecord, putWrite } from './outbox';
import { applyChanges, draftTable, put, rowsOf, valuesOf } from './tables';

const versionsOf = (tables, write) =>
  valuesOf(tables, 'outbox').filter(other => isSameRecord(other, write));

const acknowledge = (tables, { draft, ...write }, acknowledgedAt) => [
  putWrite({ ...write, state: 'sent', acknowledgedAt }),
  ...versionsOf(tables, write)
    .filter(other => isRefused(other) && other.order < write.order)
    .map(dropWrite),
];

// A stop has nothing to correct. A newer version of the record is left alone,
// and so is a newer draft under the same key, such as the next message.
const canReopen = (tables, write) =>
  write.draft?.value &&
  !write.urgent &&
  !versionsOf(tables, write).some(other => other.order > write.order) &&
  !rowsOf(tables, draftTable(write.draft.kind)).has(write.draft.id);

export const refuse = (tables, write, { code, message }) => {
  const refused = { ...write, state: 'refused', problem: { code, message } };
  if (!canReopen(tables, write)) return [putWrite(refused)];
  const { kind, id, value } = write.draft;
  return [
    putWrite({ ...refused, draft: { kind, id, isReopened: true } }),
    put(draftTable(kind), id, value),
  ];
};

// The server's ticket is laid over the phone's copy until the pull replaces it,
// so that the pull can still tell what changed.
const lose = (tables, write, { ticket }, acknowledgedAt) => [
  ...acknowledge(tables, { ...write, conflict: { ticket } }, acknowledgedAt),
  ...noticeConflict(tables, write, ticket),
];

/** The changes for a batch's answer. Each write sees the refusals before it. */
export const settle = (before, batch, { results, serverTime }) => {
  const byClientId = new Map(results.map(result => [result.clientId, result]));
  let tables = before;
  return batch.flatMap(write => {
    const result = byClientId.get(write.clientId);
    switch (result?.outcome) {
      case 'applied':
        return acknowledge(tables, write, serverTime);
      case 'conflict':
        return lose(tables, write, result, serverTime);
      case 'refused': {
        const changes = refuse(tables, write, result);
        tables = applyChanges(tables, changes);
        return changes;
      }
      default:
        return [];
    }
  });
};
