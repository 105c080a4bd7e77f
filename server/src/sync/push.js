import { toMs } from '#domain/dates';
import { checkJourney } from '#domain/journeys';
import { LIMITS } from '#domain/limits';
import { id, oneOf, shape } from '#domain/schemas/parts';
import { WRITE_SCHEMAS } from '#domain/schemas/writes';
import { assertValid, attempt, justRestored, reject } from '../errors.js';
import { findInFeed } from '../store/feed.js';
import { inGroups } from '../store/inGroups.js';
import { toInstant } from '../store/paging.js';
import { write } from '../store/write.js';
import { refreshSiteHistory } from '../tickets/siteHistory.js';
import { parse } from '../validation.js';
import { preload } from './preload.js';
import { loadReceipts } from './receipts.js';
import { senderOf } from './sender.js';
import * as threads from './writes/messages.js';
import * as ownRecords from './writes/ownRecords.js';
import { statusEvents } from './writes/statusEvents.js';
import { submissions } from './writes/submissions.js';
import { ticketNotes } from './writes/ticketNotes.js';

// Each takes (sender, record, its stored copy). It throws to refuse, before it
// has saved anything, and gives a result only when that is not `applied`.
const HANDLERS = {
  statusEvents,
  submissions,
  ticketNotes,
  ...threads,
  ...ownRecords,
};

const NAMES_COLLECTION = shape({
  clientId: id,
  collection: oneOf(Object.keys(HANDLERS)),
});

const DEFERRED = {
  outcome: 'deferred',
  code: 'deferred',
  message:
    'This waits for an earlier form or step of the same ticket that was refused',
};

function refusal(problems) {
  const [{ code, field, message }] = problems;
  return { outcome: 'refused', code, field, message };
}

/** A write with its tidied `record`, or with the `problems` in its shape. */
function read(sent) {
  const { clientId, collection } = sent;
  const { value: record, problems } = attempt(() =>
    parse(WRITE_SCHEMAS[parse(NAMES_COLLECTION, sent).collection], sent.record),
  );
  return {
    clientId,
    collection,
    record,
    problems,
    ticketId: sent.record?.ticketId,
  };
}

function judge(sender, { collection, record, problems: malformed }) {
  if (malformed) return refusal(malformed);
  const { value, problems } = attempt(() => {
    const stored = sender.changes.get(collection, record.id);
    if (stored && stored.engineerId !== sender.engineer.id) {
      reject('id', `The id "${record.id}" is not one of yours`, 'not_found');
    }
    return HANDLERS[collection](sender, record, stored);
  });
  return problems ? refusal(problems) : (value ?? { outcome: 'applied' });
}

async function vehiclesEverHeldBy({ db, companyId }, { engineer, writes }) {
  const ids = writes.map(({ record }) => record?.vehicleId).filter(Boolean);
  const rows = await findInFeed(db, companyId, engineer.id, 'vehicles', ids);
  return new Set(rows.map(row => row.id));
}

/** The result of each write of one push. */
async function judgePush(changes, receipts, push) {
  const { engineer, writes } = push;
  const vehiclesEverHeld = await vehiclesEverHeldBy(changes, push);
  const from = { ...push, vehiclesEverHeld };
  const heldTickets = new Set();
  return writes.map(each => {
    const { clientId, collection, ticketId } = each;
    const isStep = collection === 'statusEvents';
    let result = receipts.find(engineer.id, clientId);
    if (!result) {
      if (isStep && heldTickets.has(ticketId)) return DEFERRED;
      result = judge(senderOf(changes, from, clientId), each);
      receipts.keep(engineer.id, clientId, result);
    }
    const holdsTicket = ticketId && (isStep || collection === 'submissions');
    if (holdsTicket && result.outcome === 'refused') heldTickets.add(ticketId);
    return result;
  });
}

/** A conflict comes with the ticket as it now stands, if it is still theirs. */
const answer = (changes, { engineer, writes }, results) =>
  writes.map(({ clientId, ticketId }, index) => {
    const ticket =
      results[index].outcome === 'conflict' && changes.get('tickets', ticketId);
    const isTheirs = ticket?.assignedEngineerId === engineer.id;
    return {
      clientId,
      ...results[index],
      ticket: isTheirs ? ticket : undefined,
    };
  });

async function applyPushes(changes, pushes) {
  // A restore may have held the lock, and dropped the writes that these follow.
  if (pushes.some(({ epoch }) => epoch !== changes.epoch)) throw justRestored();
  const receipts = await loadReceipts(changes, pushes);
  await preload(changes, pushes);
  const results = [];
  for (const push of pushes) {
    if (results.length) changes.tick();
    results.push(await judgePush(changes, receipts, push));
  }
  await receipts.save();
  await refreshSiteHistory(changes);
  return pushes.map((push, index) => answer(changes, push, results[index]));
}

/** Like every limit, this one turns the whole request away before any work. */
function assertJourneysFit(writes) {
  for (const { collection, record } of writes) {
    if (collection === 'journeys')
      assertValid(checkJourney({ points: record?.points }));
  }
}

const fitOnePush = pushes =>
  pushes.flatMap(({ writes }) => writes).length <= LIMITS.pushWrites;

/**
 * Gives `push(session, body)`, which applies a phone's writes in order, in one transaction,
 * each on its own merits. A company's pushes that arrive together share their queries.
 */
export function acceptPushes(store) {
  const commit = (pushes, companyId) =>
    write(store, companyId, changes => applyPushes(changes, pushes));

  // One push that the database cannot take must not fail the others.
  const enqueue = inGroups(
    (pushes, companyId) =>
      commit(pushes, companyId).catch(error => {
        if (pushes.length === 1) throw error;
        return pushes.map(async push => (await commit([push], companyId))[0]);
      }),
    fitOnePush,
  );

  return async ({ company, engineer, epoch, askedAt }, body) => {
    assertJourneysFit(body.writes);
    // Timed from the headers: on a poor link, the body may take minutes more.
    const clockSkewMs = body.sentAt ? toMs(body.sentAt) - askedAt : 0;
    const serverTime = toInstant(Date.now());
    // After a restore, the phone must first send again what the backup missed.
    const writes = (body.epoch ?? epoch) === epoch ? body.writes.map(read) : [];
    const results = writes.length
      ? await enqueue(company.id, { engineer, epoch, clockSkewMs, writes })
      : [];
    return { results, epoch, serverTime, clockSkewMs };
  };
}
