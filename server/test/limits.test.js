import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits';
import { anUpload, aWrite } from './support/clients.js';
import { installation } from './support/command.js';
import { onEachDatabase } from './support/databases.js';
import {
  aJourney,
  anExpense,
  aVehicle,
  QUICK_RISK,
  SITE,
} from './support/records.js';

const MEGABYTE = 2 ** 20;
const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=200' };

const many = (length, make) =>
  Array.from({ length }, (_, index) => make(index));

/** `size` zeros between `head` and `tail`, with no Content-Length to warn of it. */
function streamOf(size, head = '', tail = '') {
  const zeros = Buffer.alloc(MEGABYTE);
  const chunks = many(Math.ceil(size / MEGABYTE), index =>
    zeros.subarray(0, size - index * MEGABYTE),
  );
  return ReadableStream.from(
    [Buffer.from(head), ...chunks, Buffer.from(tail)].filter(
      chunk => chunk.length,
    ),
  );
}

async function streamUpload(engineer, type, size) {
  const sample = new Response(anUpload({ type, bytes: 'BYTES' }));
  const body = streamOf(size, ...(await sample.text()).split('BYTES'));
  return engineer.request('POST', '/media', body, {
    'content-type': sample.headers.get('content-type'),
  });
}

const peakMemoryOf = pid =>
  1024 * /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1];

async function assertRefused(reply, status, limit) {
  const { status: actual, body } = await reply;
  assert.equal(actual, status, String(limit));
  assert.match(body.error.message, limit);
}

onEachDatabase('limits, under a 200 MB heap', database => {
  test('records are taken up to each limit, and refused by name past it', async t => {
    const { office, hire } = await (
      await installation(t, database)
    ).serve([], HEAP_CAP);
    const ann = await hire();
    const push = writes => ann.request('POST', '/sync/push', { writes });
    const put = (collection, records) =>
      office.request('PUT', `/office/${collection}`, records);
    const field = index => ({
      key: `k${index}`,
      label: 'Question',
      type: 'text',
    });
    const point = index => ({ ...SITE, t: index * 1000 });
    for (const [limit, named, send] of [
      [
        LIMITS.pushWrites,
        /500/,
        count => push(many(count, () => aWrite('expenses', anExpense()))),
      ],
      [
        LIMITS.officePutRecords,
        /5,000/,
        count =>
          put(
            'vehicles',
            many(count, () => aVehicle()),
          ),
      ],
      [
        LIMITS.templateFields,
        /1,000/,
        count =>
          put('templates', [{ ...QUICK_RISK, fields: many(count, field) }]),
      ],
      [
        LIMITS.journeyPoints,
        /100,000/,
        count =>
          push([aWrite('journeys', aJourney({ points: many(count, point) }))]),
      ],
    ]) {
      await assertRefused(send(limit + 1), 422, named);
      const { status, body } = await send(limit);
      assert.equal(status, 200);
      assert.ok(
        body.results.every(({ outcome }) =>
          ['applied', 'added'].includes(outcome),
        ),
      );
    }
    await assertRefused(push(['x'.repeat(LIMITS.jsonBodyBytes)]), 413, /16 MB/);
    await assertRefused(
      ann.request('POST', '/sync/push', streamOf(LIMITS.jsonBodyBytes + 1)),
      413,
      /16 MB/,
    );
    await assertRefused(put('tickets', Array(4_000_000).fill(0)), 422, /5,000/);
  });
});

test('files stream to disk in constant memory, and are refused by name past each limit', async t => {
  const { folder, serve } = await installation(t);
  const { office, hire, pid } = await serve([], HEAP_CAP);
  const ann = await hire();
  await office.put('documents', [{ id: 'd', title: 'Drawings' }]);
  const putDocument = body =>
    office.request('PUT', '/office/documents/d/file', body);
  const canSeeMemory = existsSync('/proc/self/status');
  const before = canSeeMemory && peakMemoryOf(pid);

  for (const [limit, named, send] of [
    [
      LIMITS.photoBytes,
      /photo .* 25 MB/,
      size => streamUpload(ann, 'image/jpeg', size),
    ],
    [
      LIMITS.videoBytes,
      /video .* 100 MB/,
      size => streamUpload(ann, 'video/mp4', size),
    ],
    [
      LIMITS.documentBytes,
      /document .* 200 MB/,
      size => putDocument(streamOf(size)),
    ],
  ]) {
    await assertRefused(send(limit + 1), 413, named);
    assert.equal((await send(limit)).status, 200);
  }
  await assertRefused(
    ann.upload({ bytes: Buffer.alloc(30 * MEGABYTE) }),
    413,
    /25 MB/,
  );
  assert.deepEqual(readdirSync(join(folder, 'incoming')), []);
  if (canSeeMemory) assert.ok(peakMemoryOf(pid) - before < LIMITS.videoBytes);
});
