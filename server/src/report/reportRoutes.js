import { readFile } from 'node:fs/promises';
import { id, shape } from '#domain/schemas/parts';
import { notFound } from '../errors.js';
import { versionId } from '../store/collections.js';
import { findRecord, findRecords } from '../store/records.js';

const SCHEMA = {
  summary: "A ticket's timeline, forms, photos and signatures",
  params: shape({ id }),
  produces: ['application/pdf'],
};

async function loadRecords(db, company, ticketId) {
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

export async function reportRoutes(app) {
  const { reader: db, files } = app.store;

  app.get(
    '/office/tickets/:id/report.pdf',
    { schema: SCHEMA },
    async ({ company, params }, reply) => {
      async function readPhoto(mediaId) {
        const media = await findRecord(db, company.id, 'media', mediaId);
        if (!media) return undefined;
        return readFile(files.pathOf(company.id, 'media', media)).catch(
          () => undefined,
        );
      }

      const records = await loadRecords(db, company, params.id);
      // pdfkit takes long to load, and most runs of the server never need it.
      const { drawReport } = await import('./drawReport.js');
      return reply
        .type('application/pdf')
        .send(await drawReport(records, readPhoto));
    },
  );
}
