import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { notFound } from '../errors.js';

const WORTH_COMPRESSING = 2048;
// One chunk holds a page, so it takes one trip to the thread pool.
const GZIP = { level: constants.Z_BEST_SPEED, chunkSize: 2 ** 18 };
const RUNS_IN_A_BROWSER = /html|[/+]xml|xsl|script|multipart/;

/** Sends JSON that is already written, compressed when that saves a phone time. */
export async function sendJson(reply, json) {
  reply.type('application/json').header('vary', 'accept-encoding');
  const accepted = /\bgzip\b/.test(reply.request.headers['accept-encoding']);
  if (!accepted || json.length < WORTH_COMPRESSING) return reply.send(json);
  const zipped = await promisify(gzip)(json, GZIP);
  return reply.header('content-encoding', 'gzip').send(zipped);
}

/** Sends the bytes of a media item or document, in a way that cannot run. */
export async function sendFile(reply, collection, record) {
  if (!record?.sha256) throw notFound('file');
  const { files } = reply.server.store;
  const file = await open(files.pathOf(record.companyId, collection, record));
  return reply
    .type(
      RUNS_IN_A_BROWSER.test(record.mime.toLowerCase())
        ? 'application/octet-stream'
        : record.mime,
    )
    .headers({
      'content-length': record.bytes,
      'content-disposition': 'attachment',
      'content-security-policy': "sandbox; default-src 'none'",
    })
    .send(file.createReadStream());
}
