import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, setUp } from './support/index.js';
import {
  aPhoto,
  dragOver,
  officePhoto,
  openEvidenceForm,
  pickFiles,
  takePhoto,
} from './support/media.js';

const NOT_MEDIA = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a picture'),
};

/** Silence in a WAV file, the simplest thing with a length that a video element plays. */
function aClipOf(seconds) {
  const samples = Buffer.alloc(seconds * 8000, 128);
  const header = Buffer.from(
    'RIFF\0\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data\0\0\0\0',
    'latin1',
  );
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(samples.length, 40);
  const buffer = Buffer.concat([header, samples]);
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
}

// Runs in the page. The encoder keeps real time, whatever the fake clock says.
function noteFootage() {
  window.MediaRecorder = class extends MediaRecorder {
    start(...options) {
      this.addEventListener('dataavailable', ({ data }) => {
        window.hasFootage ||= data.size > 1000;
      });
      super.start(...options);
    }
  };
}

const plays = video =>
  eventually(async () =>
    assert.ok(await video.evaluate(({ currentTime }) => currentTime > 0)),
  );

test('photos end at 2000 px, stop at ten, open full screen and can be removed', async t => {
  const scene = await setUp(t);
  const { phone, photos, submit } = await openEvidenceForm(scene);

  await pickFiles(phone, NOT_MEDIA, photos);
  await phone.see('That file could not be read as a photo');
  await phone.tap('Take photo');
  await phone.tap('Shutter');
  await phone.tap('Close');
  await phone.see('Discard this photo?');
  await phone.tap('Discard');
  await takePhoto(phone, photos);
  await pickFiles(
    phone,
    [aPhoto(3000, 1200), ...Array(9).fill(aPhoto())],
    photos,
  );
  await phone.see('That is the limit of 10 photos');
  assert.equal(await phone.button('Take photo').count(), 0);

  await phone.tap('Photo 1 of 10');
  await phone.tap('Next');
  await phone.role('img', 'Photo 2 of 10').waitFor();
  await phone.tap('Close');
  await phone.tap('Remove photo 1');
  await phone.tap('Remove');
  await phone.see('9 of 10 photos');

  const values = await submit();
  const { width, height } = await officePhoto(scene.office, values.photos[0]);
  assert.equal(values.photos.length, 9);
  assert.deepEqual([width, height], [2000, 800]);
});

test('a video outlasts a stray Close, is ended at 60 s, plays back and uploads; a longer one is refused', async t => {
  const scene = await setUp(t);
  const { phone, clips, submit } = await openEvidenceForm(scene, {
    prepare: async ({ context }) => {
      await context.clock.install();
      await context.addInitScript(noteFootage);
    },
  });
  const player = label => phone.page.locator(`video[aria-label="${label}"]`);

  await pickFiles(phone, aClipOf(75), clips);
  await phone.see('This video is 75 seconds long');

  await phone.tap('Record video');
  await phone.tap('Start recording');
  await phone.page.waitForFunction(() => window.hasFootage);
  await phone.tap('Close');
  await phone.see('Discard this video?');
  await phone.tap('Cancel');
  await phone.context.clock.fastForward(30_000);
  await phone.see(/00:[3-5]\d \/ 01:00/);
  await phone.context.clock.fastForward(30_000);
  await plays(player('Check the video'));
  await phone.tap('Use video');

  await phone.tap('Video 1 of 1');
  await plays(player('Video 1 of 1'));
  await phone.tap('Close');
  const values = await submit();
  const { mime } = await scene.office.get('media', values.clips[0]);
  assert.match(mime, /^video\//);
});

test('a finger signs without scrolling the page, and Clear starts afresh', async t => {
  const { phone, submit } = await openEvidenceForm(await setUp(t), {
    viewport: { width: 390, height: 560 },
  });
  const pad = phone.role('img', 'Witness');
  const upwards = [0.9, 0.7, 0.5, 0.3, 0.1].map(down => [0.5, down]);
  await pad.tap({ trial: true });
  const before = await pad.boundingBox();

  await dragOver(phone, pad, upwards);
  assert.deepEqual(await pad.boundingBox(), before);
  await phone.tap('Clear');
  await dragOver(phone, pad, [[0.2, 0.2]]);
  await phone.tap('Submit');
  await phone.see('A signature needs more than a dot');
  await dragOver(phone, pad, upwards);

  const { signature } = await submit();
  assert.deepEqual(
    signature.strokes.map(stroke => stroke.length),
    [1, 5],
  );
});

test('a denied camera says where to allow it, and opens once it is allowed', async t => {
  const { phone } = await openEvidenceForm(await setUp(t), { permissions: [] });

  await phone.tap('Take photo');
  await phone.see('Camera access is off');
  await phone.see("Open this site's settings");

  await phone.context.grantPermissions(['camera']);
  await phone.button('Shutter').waitFor();
});
