import { isOpenEntry } from '@fieldjob/domain/timeEntries';
import { selectDrafts } from '../../src/store/drafts';
import { retryUpload } from '../../src/store/media';
import {
  discardWrite,
  selectPendingCounts,
  selectRefusedWrites,
  selectUnsentMedia,
  selectUnsentWrites,
} from '../../src/store/outbox';
import { loadHistory } from '../../src/store/past';
import { selectRecords, selectTicketRecords } from '../../src/store/records';
import { selectEngineerId } from '../../src/store/session/selectors';
import { IN_HISTORY } from '../../src/sync/past';
import { idsOf } from '../support/work';

const PRIVATE = ['expenses', 'timeEntries'];
const WRITTEN = [...PRIVATE, ...IN_HISTORY];

/** Nothing on screen belongs to another engineer. */
export const checkPrivacy = ({ authors }, phone) => {
  const engineerId = phone.select(selectEngineerId);
  const own = [
    ...PRIVATE.flatMap(collection => phone.select(selectRecords, collection)),
    ...phone.select(selectUnsentWrites).map(write => write.record),
    ...phone.select(selectDrafts, 'form'),
  ];
  const owners = [
    ...own.map(({ id }) => authors.get(id) ?? engineerId),
    ...phone.select(selectRecords, 'tickets').map(t => t.assignedEngineerId),
  ];
  expect(owners.filter(owner => owner !== engineerId)).toEqual([]);
};

/** A refused write with its reason in sight has kept the promise. */
export const readRefusals = ({ promises }, phone) => {
  for (const { record, problem } of phone.select(selectRefusedWrites)) {
    expect(problem.message).toBeTruthy();
    promises.delete(record.id);
  }
};

/**
 * With the faults over, only refused writes and what waits for them are left.
 * The engineer reads each reason and gives that write up.
 */
export const drain = async (world, phone) => {
  await phone.sync();
  for (const { id, problem } of phone.select(selectUnsentMedia)) {
    if (problem) await phone.dispatch(retryUpload(id));
  }
  for (let write; ([write] = phone.select(selectRefusedWrites)).length;) {
    readRefusals(world, phone);
    await phone.dispatch(discardWrite(write.clientId));
    await phone.settle();
  }
  await phone.settle();
  expect(phone.select(selectPendingCounts).total).toBe(0);
};

const receivedFrom = async ({ server }, engineerId) => {
  const lists = await Promise.all(
    WRITTEN.map(collection => server.office.list(collection, { engineerId })),
  );
  return lists.flat();
};

/** What the app called saved is at the office once, as its author's, with its files. */
export const checkOffice = async (world, engineerId) => {
  const { authors, promises, withdrawn, server } = world;
  const received = await receivedFrom(world, engineerId);
  const media = idsOf(await server.office.list('media', { engineerId }));

  for (const { id } of received) {
    expect(authors.get(id)).toBe(engineerId);
    expect(withdrawn.has(id)).toBe(false);
  }
  for (const [id, record] of promises) {
    if (authors.get(id) !== engineerId) continue;
    const copies = received.filter(each => each.id === id);
    expect(copies).toHaveLength(1);
    if (record.clockOut) expect(isOpenEntry(copies[0])).toBe(false);
    expect(media).toEqual(expect.arrayContaining(record.mediaIds ?? []));
  }
};

const summarise = records =>
  records
    .map(({ id, status, visit, clockOut, applied }) =>
      JSON.stringify({ id, status, visit, clockOut, applied }),
    )
    .sort();

/** The phone shows what the office has for the signed-in engineer. */
export const checkAgreement = async ({ server: { office } }, phone) => {
  const engineerId = phone.select(selectEngineerId);
  for (const collection of ['tickets', ...PRIVATE]) {
    expect(summarise(phone.select(selectRecords, collection))).toEqual(
      summarise(await office.list(collection, { engineerId })),
    );
  }
  const isOwn = record => record.engineerId === engineerId;
  for (const { id: ticketId } of phone.select(selectRecords, 'tickets')) {
    await phone.dispatch(loadHistory(ticketId));
    for (const collection of IN_HISTORY) {
      const shown = phone.select(selectTicketRecords, collection, ticketId);
      expect(summarise(shown.filter(isOwn))).toEqual(
        summarise(await office.list(collection, { ticketId, engineerId })),
      );
    }
  }
};
