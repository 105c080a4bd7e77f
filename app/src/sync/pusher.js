import { ApiError, isFinal } from '../api/errors';
import { refuse, settle } from './answers';
import { beginEpoch, isNewEpoch } from './epoch';
import { sendable } from './outbox';
import { cursorOf } from './tables';

// Well under the server's limits, so that a poor link finishes each batch.
const BATCH_WRITES = 100;
const BATCH_BYTES = 250_000;

// So that a server which fails on everything is not asked about every write.
const SET_ASIDE_PER_TRY = 3;

// An outage is a 502, 503 or 504. A 500 may be one write's doing.
const mayBeOneWrite = error => isFinal(error) || error.status === 500;

export const createPusher = ({ replica, api, clock, report }) => {
  let batchLimit = BATCH_WRITES;
  // The writes that the server fails on. They are tried again after all others.
  const setAside = new Set();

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
    if (!mayBeOneWrite(error)) throw error;
    if (batch.length > 1) {
      batchLimit = Math.ceil(batch.length / 2);
      return;
    }
    batchLimit = BATCH_WRITES;
    if (isFinal(error)) {
      await replica.commit(tables => refuse(tables, batch[0], error));
      return;
    }
    setAside.add(batch[0].clientId);
    if (setAside.size % SET_ASIDE_PER_TRY === 0) throw error;
  };

  /** Sends one batch. Resolves with false when nothing is ready to go. */
  return async () => {
    const ready = sendable(replica.tables(), setAside);
    if (ready.length === 0) {
      batchLimit = BATCH_WRITES;
      if (setAside.size === 0) return false;
      setAside.clear();
      throw new ApiError('server_error');
    }
    const { writes, bytes, batch } = await pack(ready);
    const sentAt = new Date(clock.now()).toISOString();
    const { epoch } = cursorOf(replica.tables());
    await api.push({ sentAt, epoch, writes }, bytes).then(
      answer => keepAnswer(batch, answer),
      error => narrow(batch, error),
    );
    return true;
  };
};
