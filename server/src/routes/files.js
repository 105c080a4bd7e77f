import multipart from '@fastify/multipart';
import { id, shape } from '#domain/schemas/parts';
import { MEDIA_SCHEMA } from '#domain/schemas/writes';
import { reject } from '../errors.js';
import { sendFile } from '../http/replies.js';
import { findRecord } from '../store/records.js';
import { receiveDocument } from '../uploads/documents.js';
import { findVisibleMedia, receiveMedia } from '../uploads/media.js';
import { parse } from '../validation.js';

const BYTES = { type: 'string', format: 'binary' };
const params = shape({ id });

const declaredBytesOf = request => Number(request.headers['content-length']);

/** Reads the multipart fields as far as the file, whose bytes are left to stream. */
async function readUpload(request) {
  const fields = {};
  try {
    for await (const part of request.parts()) {
      if (part.file) return { fields, part };
      fields[part.fieldname] = part.value;
    }
  } catch (error) {
    reject('body', `The body must be multipart/form-data: ${error.message}`);
  }
  return reject('file', 'file is required, after id, ownerType and ownerId');
}

const download = (summary, collection, find) => ({
  schema: { summary, params },
  handler: async (request, reply) =>
    sendFile(reply, collection, await find(request)),
});

export async function engineerFileRoutes(app) {
  const { store } = app;
  // Sizes are counted as the file streams, since its limit depends on its type.
  await app.register(multipart, {
    limits: { fileSize: Infinity, fieldSize: 4096, parts: 20 },
  });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a photo or video',
        consumes: ['multipart/form-data'],
      },
      config: {
        describedBody: shape({ ...MEDIA_SCHEMA.properties, file: BYTES }),
      },
    },
    async request => {
      const { fields, part } = await readUpload(request);
      const { remotePath } = await receiveMedia(
        store,
        request.session,
        parse(MEDIA_SCHEMA, fields),
        {
          stream: part.file,
          type: part.mimetype,
          declaredBytes: declaredBytesOf(request),
        },
      );
      return { remotePath };
    },
  );

  app.get(
    '/media/:id/file',
    download('Download a photo or video', 'media', request =>
      findVisibleMedia(store.reader, request.session, request.params.id),
    ),
  );

  app.get(
    '/documents/:id/file',
    download('Download a document', 'documents', request =>
      findRecord(
        store.reader,
        request.session.company.id,
        'documents',
        request.params.id,
      ),
    ),
  );
}

export async function officeFileRoutes(app) {
  const { store } = app;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, stream, done) => done(null));

  app.put(
    '/office/documents/:id/file',
    {
      schema: {
        summary: "Upload a document's bytes",
        params,
        consumes: ['*/*'],
      },
      config: { describedBody: BYTES },
    },
    request =>
      receiveDocument(store, request.company.id, request.params.id, {
        stream: request.raw,
        type: request.headers['content-type'],
        declaredBytes: declaredBytesOf(request),
      }),
  );

  for (const collection of ['media', 'documents']) {
    app.get(
      `/office/${collection}/:id/file`,
      download('Download the bytes', collection, request =>
        findRecord(
          store.reader,
          request.company.id,
          collection,
          request.params.id,
        ),
      ),
    );
  }
}
