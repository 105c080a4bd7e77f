import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  colourAt,
  decode,
  installNitroImage,
  orient,
} from './doubles/nitroImage';
import { startPhone } from './doubles/phone';

const folder = path.join(process.env.FIELDJOB_CHECK_DATA, 'photos');

// Each is a real scene: a point of bright sky or mist, and one on a dark figure or cliff.
const PORTRAIT = { light: [0.85, 0.2], dark: [0.42, 0.7], width: 400 };
const LANDSCAPE = { light: [0.1, 0.15], dark: [0.95, 0.35], width: 600 };

const brightness = (bitmap, [across, down]) =>
  Math.max(...colourAt(bitmap, bitmap.width * across, bitmap.height * down));

describe.each(['ios', 'android'])('real photos on %s', os => {
  test.each([
    ['landscape-orientation-3.jpg', 3, LANDSCAPE],
    ['portrait-orientation-5.jpg', 5, PORTRAIT],
    ['portrait-orientation-6.jpg', 6, PORTRAIT],
  ])('%s comes out upright', async (name, orientation, scene) => {
    startPhone(os);
    const disk = installNitroImage(os);
    const { preparePhoto } = require('../../src/device/media/images');
    const bytes = readFileSync(path.join(folder, name));

    const photo = await preparePhoto(disk.addFile(bytes, orientation));

    const { bitmap } = disk.fileAt(photo.uri);
    const { pixels } = orient(decode(bytes), orientation);
    expect(photo.width).toBe(scene.width);
    expect(bitmap.pixels.every((pixel, i) => pixel === pixels[i])).toBe(true);
    expect(brightness(bitmap, scene.light)).toBeGreaterThan(160);
    expect(brightness(bitmap, scene.dark)).toBeLessThan(100);
  });
});
