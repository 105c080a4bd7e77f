import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import { FONTS } from '../../src/report/sheet.js';
import { aWrite } from '../support/clients.js';
import { onEachServer } from '../support/databases.js';
import {
  anAssessment,
  aNote,
  aSignOff,
  aStep,
  QUICK_RISK,
  SIGNATURE,
} from '../support/records.js';
import { setScene, stepsTo } from '../support/scene.js';

const NAMES = 'Siân Llŷr Gŵyr, Łucja Żółć, Ștefan Țăran';
const PHOTO = await readFile(
  new URL('../../src/demo/pictures/pressure-gauge.jpg', import.meta.url),
);

// A see-through PNG whose pixels are not valid.
const BROKEN_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVQAAAAAAAAAAAAAAAAAAAAAAAAAAElFTkSuQmCC',
  'base64',
);

/** The report's bytes, and each piece of text that was drawn on it. */
async function reportOf(t, { office, ticketId }) {
  const drawing = t.mock.method(PDFDocument.prototype, 'text');
  const { status, headers, body } = await office.request(
    'GET',
    `/office/tickets/${ticketId}/report.pdf`,
  );
  assert.deepEqual(
    [status, headers.get('content-type')],
    [200, 'application/pdf'],
  );
  const pdf = body.toString('latin1');
  assert.match(pdf, /^%PDF.*%%EOF/s);
  return {
    pdf,
    text: drawing.mock.calls.map(call => call.arguments[0]).join('\n'),
  };
}

onEachServer('the visit report', server => {
  test('has every attempt, with its questions as they were asked', async t => {
    const scene = await setScene(server, {
      scheduledStart: '2020-07-06T08:00:00Z',
      accessNotes: 'Gate code 4417',
    });
    const { ann, office, ticketId } = scene;
    const [travel, arrive, ...work] = stepsTo(ticketId, 'completed');
    const height = {
      key: 'hazards',
      name: 'Height',
      likelihood: 4,
      severity: 4,
      residualLikelihood: 1,
      residualSeverity: 4,
      controls: ['Use a platform'],
    };
    await ann.push([
      travel,
      arrive,
      aWrite(
        'submissions',
        anAssessment({ ticketId, values: { safe: false } }),
      ),
      aWrite(
        'submissions',
        anAssessment({
          ticketId,
          values: { safe: true, hazards: ['Height'] },
          hazards: [height],
        }),
      ),
      ...work,
    ]);
    await office.put('templates', [
      {
        ...QUICK_RISK,
        fields: [{ key: 'safe', label: 'Reworded', type: 'boolean' }],
      },
    ]);

    const { text } = await reportOf(t, scene);
    assert.match(text, /6 Jul 2020, 09:00 to/);
    assert.match(
      text,
      /Started travel.*53\.79970, -1\.54920.*Arrived on site.*Started work.*Completed/s,
    );
    assert.match(
      text,
      /Quick risk \(1 of 2\).*Stop.*Is it safe\? No.*Quick risk \(2 of 2\).*Go.*Sign-off.*Pat Lee/s,
    );
    for (const words of [
      '4 × 4 = 16, stop',
      '• Use a platform',
      '1 × 4 = 4, low',
      'Quick risk, version 1',
    ]) {
      assert.ok(text.includes(words), words);
    }
    assert.doesNotMatch(text, /Reworded|4417/);
  });

  test('keeps visits apart, and marks a step that was not applied', async t => {
    const scene = await setScene(server);
    const { ann, office, ticketId } = scene;
    await ann.send(
      'statusEvents',
      aStep(ticketId, 'travelling', {
        lat: null,
        lng: null,
        noFixReason: 'denied',
      }),
    );
    await office.patch('tickets', ticketId, { assignedEngineerId: 'bob' });
    await ann.send('statusEvents', aStep(ticketId, 'on_site', { visit: 1 }));
    assert.match(
      (await reportOf(t, scene)).text,
      /Visit 1: Timeline · Ann Ashe.*Location was not allowed.*Arrived on site\nNot applied.*Visit 2: Timeline.*Reassigned by the office/s,
    );
  });

  test('has a glyph for every letter of Welsh, Polish and Romanian names', async t => {
    const scene = await setScene(server, { customerName: NAMES });
    const values = {
      customerName: NAMES.toUpperCase().normalize('NFD'),
      signature: SIGNATURE,
    };
    await scene.ann.send(
      'submissions',
      aSignOff({ ticketId: scene.ticketId, values }),
    );
    const { text } = await reportOf(t, scene);
    assert.ok(text.includes(NAMES) && text.includes(NAMES.toUpperCase()));

    for (const file of Object.values(FONTS)) {
      const { font } = new PDFDocument({ font: file })._font;
      assert.deepEqual(
        [...text].filter(
          letter =>
            letter !== '\n' &&
            !font.hasGlyphForCodePoint(letter.codePointAt(0)),
        ),
        [],
      );
    }
  });

  test('spells out emoji and other scripts, and attaches them as typed', async t => {
    const scene = await setScene(server, { customerName: '王伟' });
    await scene.ann.send(
      'ticketNotes',
      aNote({ ticketId: scene.ticketId, body: '⚠️ Hot, ask ਸਿੰਘ or Siân 👍' }),
    );
    const attach = t.mock.method(PDFDocument.prototype, 'file');
    const { text } = await reportOf(t, scene);
    assert.match(
      text,
      /\[WangWei\].*\[:warning:\] Hot, ask \[simgh\] or Siân \[:thumbsup:\].*original-text\.txt/s,
    );
    assert.match(
      String(attach.mock.calls[0].arguments[0]),
      /^\[WangWei\]\t王伟\n.*\t⚠️\n.*\tਸਿੰਘ\n.*\t👍\n$/,
    );
  });

  test('survives bad and missing photos, and runs a long note over the page', async t => {
    const scene = await setScene(server);
    const { ann, ticketId } = scene;
    const photos = {
      good: PHOTO,
      cut: PHOTO.subarray(0, 40),
      png: BROKEN_PNG,
      text: 'not a photo',
    };
    const mediaIds = [...Object.keys(photos), 'missing'];
    await ann.send(
      'ticketNotes',
      aNote({ id: 'note', ticketId, mediaIds, body: 'A line\n'.repeat(150) }),
    );
    for (const [id, bytes] of Object.entries(photos))
      await ann.upload({ id, bytes, ownerId: 'note' });

    const { pdf, text } = await reportOf(t, scene);
    assert.equal(pdf.match(/DCTDecode/g).length, 1);
    assert.equal(text.match(/cannot be printed/g).length, 3);
    assert.match(text, /has not been received.*Page 3 of/s);
  });

  test('wraps a word as long as a note may be', async t => {
    const scene = await setScene(server);
    await scene.ann.send(
      'ticketNotes',
      aNote({ ticketId: scene.ticketId, body: 'z'.repeat(50_000) }),
    );
    assert.equal((await reportOf(t, scene)).text.match(/z/g).length, 50_000);
  });

  test("is not given for another company's ticket", async () => {
    const [ours, theirs] = [await setScene(server), await setScene(server)];
    assert.equal(
      (
        await ours.office.request(
          'GET',
          `/office/tickets/${theirs.ticketId}/report.pdf`,
        )
      ).status,
      404,
    );
  });
});
