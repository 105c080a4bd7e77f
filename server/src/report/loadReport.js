import { readFile } from 'node:fs/promises';
import { notFound } from '../errors.js';
import { versionId } from '../store/collections.js';
import { findRecord, findRecords } from '../store/records.js';

export async function loadRecords(db, company, ticketId) {
  const find = (collection, recordId) =>
    findRecord(db, company.id, collection, recordId);
  const onTicket = collection =>
    findRecords(db, company.id, collection, 'ticketId', [ticketId]);
  const ticket = await find('tickets', ticketId);
  if (!ticket) throw notFound('ticket');

  const submissions = (await onTicket('submissions')).sort(
    (a, b) => a.sequence - b.sequence,
  );
  const withTemplate = async submission => ({
    submission,
    template: await find(
      'templateVersions',
      versionId(submission.templateId, submission.templateVersion),
    ),
  });
  return {
    company,
    ticket,
    engineerName: (await find('engineers', ticket.assignedEngineerId))
      .displayName,
    events: await onTicket('statusEvents'),
    notes: await onTicket('ticketNotes'),
    forms: await Promise.all(submissions.map(withTemplate)),
  };
}

/** A photo's bytes, or nothing if it has not arrived. */
export async function loadPhoto({ reader, files }, companyId, mediaId) {
  const media = await findRecord(reader, companyId, 'media', mediaId);
  if (!media) return undefined;
  return readFile(files.pathOf(companyId, 'media', media)).catch(
    () => undefined,
  );
}
