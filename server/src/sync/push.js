import { toMs } from '#domain/dates';
import { checkJourney } from '#domain/journeys';
import { id, oneOf, shape } from '#domain/schemas/parts';
import { WRITE_SCHEMAS } from '#domain/schemas/writes';
import { assertValid, attempt, reject } from '../errors.js';
import { preparedForList, upsertRows } from '../store/batches.js';
import { findInFeed } from '../store/feed.js';
import { toInstant } from '../store/paging.js';
import { write } from '../store/write.js';
import { refreshSiteHistory } from '../tickets/siteHistory.js';
import { parse } from '../validation.js';
import { preload } from './preload.js';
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

const readReceipts = preparedForList((db, clientIds, companyId, engineerId) =>
  db
    .selectFrom('receipts')
    .select(['clientId', 'result'])
    .where('companyId', '=', companyId)
    .where('engineerId', '=', engineerId)
    .where('clientId', 'in', clientIds),
);

async function loadReceipts({ db, companyId }, engineerId, writes) {
  const clientIds = writes.map(({ clientId }) => clientId);
  const rows = await readReceipts(db, clientIds, companyId, engineerId);
  return new Map(rows.map(row => [row.clientId, JSON.parse(row.result)]));
}

async function vehiclesEverHeldBy({ db, companyId }, engineerId, writes) {
  const ids = writes.map(({ record }) => record.vehicleId).filter(Boolean);
  const rows = await findInFeed(db, companyId, engineerId, 'vehicles', ids);
  return new Set(rows.map(row => row.id));
}

async function applyWrites(changes, engineer, clockSkewMs, writes) {
  const { db, companyId } = changes;
  const wellFormed = writes.filter(({ record }) => record);
  const receipts = await loadReceipts(changes, engineer.id, writes);
  const vehiclesEverHeld = await vehiclesEverHeldBy(
    changes,
    engineer.id,
    wellFormed,
  );
  await preload(changes, engineer, wellFormed);

  const heldTickets = new Set();
  const newReceipts = [];
  const results = writes.map(each => {
    const { clientId, collection, ticketId } = each;
    const isStep = collection === 'statusEvents';
    if (!receipts.has(clientId)) {
      if (isStep && heldTickets.has(ticketId)) return DEFERRED;
      const sender = senderOf(
        changes,
        { engineer, clockSkewMs, vehiclesEverHeld },
        clientId,
      );
      receipts.set(clientId, judge(sender, each));
      const result = JSON.stringify(receipts.get(clientId));
      newReceipts.push({
        companyId,
        engineerId: engineer.id,
        clientId,
        result,
      });
    }
    const result = receipts.get(clientId);
    const holdsTicket = ticketId && (isStep || collection === 'submissions');
    if (holdsTicket && result.outcome === 'refused') heldTickets.add(ticketId);
    return result;
  });
  await upsertRows(db, 'receipts', newReceipts);
  await refreshSiteHistory(changes);

  return writes.map(({ clientId, ticketId }, index) => {
    const ticket =
      results[index].outcome === 'conflict' && changes.get('tickets', ticketId);
    const isTheirs = ticket?.assignedEngineerId === engineer.id;
    return {
      clientId,
      ...results[index],
      ticket: isTheirs ? ticket : undefined,
    };
  });
}

/** Like every limit, this one turns the whole request away before any work. */
function assertJourneysFit(writes) {
  for (const { collection, record } of writes) {
    if (collection === 'journeys')
      assertValid(checkJourney({ points: record?.points }));
  }
}

/** Applies a phone's writes in order, in one transaction, each on its own merits. */
export async function push(store, session, body) {
  const { company, engineer, epoch, askedAt } = session;
  assertJourneysFit(body.writes);
  // Timed from the headers: on a poor link, the body may take minutes more.
  const clockSkewMs = body.sentAt ? toMs(body.sentAt) - askedAt : 0;
  const serverTime = toInstant(Date.now());
  // After a restore, the phone must first send again what the backup missed.
  const writes = (body.epoch ?? epoch) === epoch ? body.writes.map(read) : [];
  const results = writes.length
    ? await write(store, company.id, changes =>
        applyWrites(changes, engineer, clockSkewMs, writes),
      )
    : [];
  return { results, epoch, serverTime, clockSkewMs };
}
