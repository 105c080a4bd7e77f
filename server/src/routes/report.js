import { id, shape } from '#domain/schemas/parts';
import { loadPhoto, loadRecords } from '../report/loadReport.js';

const SCHEMA = {
  summary: "A ticket's timeline, forms, photos and signatures",
  params: shape({ id }),
  produces: ['application/pdf'],
};

export async function reportRoutes(app) {
  const { store } = app;

  app.get(
    '/office/tickets/:id/report.pdf',
    { schema: SCHEMA },
    async ({ company, params }, reply) => {
      const records = await loadRecords(store.reader, company, params.id);
      const readPhoto = mediaId => loadPhoto(store, company.id, mediaId);
      // pdfkit takes long to load, and most runs of the server never need it.
      const { drawReport } = await import('../report/drawReport.js');
      return reply
        .type('application/pdf')
        .send(await drawReport(records, readPhoto));
    },
  );
}
