import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { setUp } from './support/index.js';
import { officePhoto, openEvidenceForm, pickFiles } from './support/media.js';

const folder = path.join(process.env.FIELDJOB_CHECK_DATA, 'photos');

// Each is a real scene: a spot of bright sky or mist, and one on a dark figure or cliff.
const PORTRAIT = { size: [400, 600], light: [0.85, 0.2], dark: [0.42, 0.7] };
const LANDSCAPE = { size: [600, 400], light: [0.1, 0.15], dark: [0.95, 0.35] };
const SCENES = {
  'landscape-orientation-3.jpg': LANDSCAPE,
  'portrait-orientation-5.jpg': PORTRAIT,
  'portrait-orientation-6.jpg': PORTRAIT,
};

test('photos stored turned or mirrored reach the office upright, without their tags', async t => {
  const scene = await setUp(t);
  const { phone, photos, submit } = await openEvidenceForm(scene);
  const names = Object.keys(SCENES);

  await pickFiles(
    phone,
    names.map(name => path.join(folder, name)),
    photos,
  );
  await phone.see('3 of 10 photos');
  const values = await submit();

  for (const [index, name] of names.entries()) {
    const { size, light, dark } = SCENES[name];
    const photo = await officePhoto(scene.office, values.photos[index]);
    assert.deepEqual([photo.width, photo.height], size, name);
    assert.equal(photo.hasTags, false, name);
    assert.ok(photo.brightnessAt(light) > 160, name);
    assert.ok(photo.brightnessAt(dark) < 100, name);
  }
});
