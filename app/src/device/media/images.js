import { read } from '@dr.pogodin/react-native-fs';
import { LIMITS } from '@fieldjob/domain/limits';
import ExifReader from 'exifreader';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { areaWithin, keptSize } from './photoGeometry';
import { tempFile } from './tempFile';

// A JPEG's EXIF block is at most 64 KB, and comes near the start.
const EXIF_BYTES = 128 * 1024;

// For each EXIF orientation: mirror first, then turn clockwise.
const CORRECTIONS = {
  2: { mirror: true },
  3: { degrees: 180 },
  4: { mirror: true, degrees: 180 },
  5: { mirror: true, degrees: 270 },
  6: { degrees: 90 },
  7: { mirror: true, degrees: 90 },
  8: { degrees: 270 },
};

const readOrientation = async uri => {
  const head = await read(uri, EXIF_BYTES, 0, 'ascii');
  const { buffer } = Uint8Array.from(head, byte => byte.charCodeAt(0));
  try {
    return ExifReader.load(buffer, { includeTags: { exif: ['Orientation'] } })
      .Orientation?.value;
  } catch {
    // It throws for a picture that has no metadata, which is upright as it is.
    return undefined;
  }
};

// On iOS this also redraws the pixels upright, which a later crop relies on.
const shrink = image => {
  const { width, height } = keptSize(image);
  return image.resizeAsync(width, height);
};

/** Runs the steps and saves the result, then frees every bitmap on the way. */
const saveAfter = async (source, steps) => {
  const images = [source];
  try {
    let image = source;
    for (const step of steps) {
      image = await step(image);
      images.push(image);
    }
    // nitro-image takes quality out of 100.
    const quality = Math.round(LIMITS.jpegQuality * 100);
    const path = await image.saveToTemporaryFileAsync('jpg', quality);
    const { width, height } = image;
    return await tempFile(path, { mime: 'image/jpeg', width, height });
  } finally {
    images.forEach(image => image.dispose());
  }
};

/** Saves an upright image from the camera. */
export const savePhoto = image => saveAfter(image, [shrink]);

/** Makes an upright, resized JPEG of any picture file. */
export const preparePhoto = async uri => {
  // On Android, nitro-image neither applies nor keeps the orientation tag.
  const orientation = Platform.OS === 'android' && (await readOrientation(uri));
  const { mirror, degrees } = CORRECTIONS[orientation] ?? {};
  const steps = [shrink];
  if (mirror) steps.push(image => image.mirrorHorizontallyAsync());
  if (degrees) steps.push(image => image.rotateAsync(degrees));
  return saveAfter(await Images.loadFromFileAsync(uri), steps);
};

/** Cuts a rectangle, given in the photo's pixels, out of a prepared photo. */
export const cropPhoto = async (photo, area) => {
  const { x, y, width, height } = areaWithin(photo, area);
  return saveAfter(await Images.loadFromFileAsync(photo.uri), [
    image => image.cropAsync(x, y, x + width, y + height),
  ]);
};
