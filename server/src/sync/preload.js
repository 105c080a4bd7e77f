import { id as idSchema } from '#domain/schemas/parts';
import { attempt } from '../errors.js';
import { versionId } from '../store/collections.js';
import { recordsOf } from '../store/records.js';
import { ticketIdOf } from '../threads.js';
import { parse } from '../validation.js';

const isId = value => !attempt(() => parse(idSchema, value)).problems;

const mediaNamedBy = ({ mediaIds = [], receiptMediaId, values = {} }) =>
  [
    mediaIds,
    receiptMediaId ?? [],
    Object.values(values).filter(Array.isArray).flat().filter(isId),
  ].flat();

async function loadOpen(changes, collection, engineerId) {
  const rows = await recordsOf(changes.db, changes.companyId, collection)
    .select('body')
    .where('engineerId', '=', engineerId)
    .where('closedAt', 'is', null)
    .execute();
  changes.remember(
    collection,
    rows.map(row => JSON.parse(row.body)),
  );
}

async function loadTickets(changes, records, events) {
  const ticketIds = [...records, ...changes.all('messages')].map(ticketIdOf);
  await changes.load('tickets', 'id', ticketIds);
  await changes.load('visits', 'ticketId', ticketIds);
  const gatedIds = events.map(event => event.ticketId);
  await changes.load('submissions', 'ticketId', gatedIds);
  await changes.load(
    'templates',
    'id',
    gatedIds.flatMap(id => changes.get('tickets', id)?.requiredTemplateIds),
  );
}

async function loadForms(changes, forms) {
  const versioned = forms.filter(form => form.templateVersion);
  const unversioned = forms.filter(form => !form.templateVersion);
  await changes.load(
    'templateVersions',
    'id',
    versioned.map(form => versionId(form.templateId, form.templateVersion)),
  );
  await changes.load(
    'templates',
    'id',
    unversioned.map(form => form.templateId),
  );
  await changes.load(
    'vehicles',
    'id',
    forms.map(form => form.vehicleId),
  );
}

/** An engineer's earlier records that a new one must not clash with. */
async function loadOwn(changes, { engineer, writes }) {
  const sends = collection =>
    writes.some(write => write.collection === collection);
  if (sends('leave')) await changes.load('leave', 'engineerId', [engineer.id]);
  for (const collection of ['timeEntries', 'journeys'].filter(sends))
    await loadOpen(changes, collection, engineer.id);
}

/** Loads, a set at a time, everything that the rules will ask for to judge these pushes. */
export async function preload(changes, pushes) {
  const writes = pushes
    .flatMap(push => push.writes)
    .filter(write => write.record);
  const sent = collection =>
    writes
      .filter(write => write.collection === collection)
      .map(write => write.record);
  const records = writes.map(write => write.record);

  for (const collection of new Set(writes.map(write => write.collection))) {
    await changes.load(
      collection,
      'id',
      sent(collection).map(record => record.id),
    );
  }
  await changes.load(
    'messages',
    'id',
    sent('messageReads').map(read => read.messageId),
  );
  await loadTickets(changes, records, sent('statusEvents'));
  await loadForms(changes, sent('submissions'));
  await changes.load('media', 'id', records.flatMap(mediaNamedBy));
  for (const push of pushes) await loadOwn(changes, push);
}
