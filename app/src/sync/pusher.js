import { ApiError, isFinal } from '../api/errors';
import { beginEpoch, isNewEpoch } from './epoch';
import { noticeConflict } from './notices';
import {
  dropWrite,
  isRefused,
  isSameRecord,
  putWrite,
  sendable,
} from './outbox';
import { cursorOf, draftTable, put, rowsOf, valuesOf } from './tables';

// Well under the server's limits, so that a poor link finishes each batch.
const BATCH_WRITES = 100;
const BATCH_BYTES = 250_000;

const acknowledge = (tables, { draft, ...write }, acknowledgedAt) => [
  putWrite({ ...write, state: 'sent', acknowledgedAt }),
  ...valuesOf(tables, 'outbox')
    .filter(other => isRefused(other) && isSameRecord(other, write))
    .map(dropWrite),
];

const refuse = (tables, write, { code, message }) => {
  const refused = { ...write, state: 'refused', problem: { code, message } };
  const { kind, id, value } = write.draft ?? {};
  // A newer draft under the same key, such as the next message, is left alone.
  if (!value || rowsOf(tables, draftTable(kind)).has(id))
    return [putWrite(refused)];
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

const settle = (tables, batch, { results, serverTime }) => {
  const byClientId = new Map(results.map(result => [result.clientId, result]));
  return batch.flatMap(write => {
    const result = byClientId.get(write.clientId);
    switch (result?.outcome) {
      case 'applied':
        return acknowledge(tables, write, serverTime);
      case 'conflict':
        return lose(tables, write, result, serverTime);
      case 'refused':
        return refuse(tables, write, result);
      default:
        return [];
    }
  });
};

export const createPusher = ({ replica, api, clock, report }) => {
  let batchLimit = BATCH_WRITES;

  const toWire = async ({ clientId, collection, record }) => {
    if (collection !== 'journeys') return { clientId, collection, record };
    // A private journey's points never leave the phone.
    const points =
      record.type === 'work' ? await replica.readPoints(record.id) : [];
    return { clientId, collection, record: { ...record, points } };
  };

  const pack = async ready => {
    const writes = [];
    let bytes = 0;
    for (const write of ready.slice(0, batchLimit)) {
      const wire = await toWire(write);
      const size = JSON.stringify(wire).length;
      if (writes.length > 0 && bytes + size > BATCH_BYTES) break;
      writes.push(wire);
      bytes += size;
    }
    return { writes, bytes, batch: ready.slice(0, writes.length) };
  };

  const keepAnswer = async (batch, answer) => {
    report({ clockSkewMs: answer.clockSkewMs });
    await replica.commit(tables => {
      if (isNewEpoch(tables, answer)) return beginEpoch(tables, answer);
      const changes = settle(tables, batch, answer);
      if (changes.length === 0) throw new ApiError('server_error');
      return changes;
    });
  };

  // A batch turned away whole is halved until the write at fault stands alone.
  const narrow = async (batch, error) => {
    if (batch.length > 1) {
      batchLimit = Math.ceil(batch.length / 2);
    } else {
      await replica.commit(tables => refuse(tables, batch[0], error));
    }
  };

  /** Sends one batch. Resolves with false when nothing is ready to go. */
  return async () => {
    const ready = sendable(replica.tables());
    if (ready.length === 0) {
      batchLimit = BATCH_WRITES;
      return false;
    }
    const { writes, bytes, batch } = await pack(ready);
    const sentAt = new Date(clock.now()).toISOString();
    const { epoch } = cursorOf(replica.tables());
    await api.push({ sentAt, epoch, writes }, bytes).then(
      answer => keepAnswer(batch, answer),
      error => (isFinal(error) ? narrow(batch, error) : Promise.reject(error)),
    );
    return true;
  };
};
