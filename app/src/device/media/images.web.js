import { LIMITS } from '@fieldjob/domain/limits';
import { areaWithin, keptSize } from './photoGeometry';
import { tempFile } from './tempFile';

// The browser applies the EXIF orientation as it decodes.
const load = async uri => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
};

const saveArea = async (image, area) => {
  const { width, height } = keptSize(area);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  const from = [area.x, area.y, area.width, area.height];
  context.drawImage(image, ...from, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: LIMITS.jpegQuality,
  });
  return tempFile(blob, { width, height });
};

/** Saves an image, or a video's present frame. */
export const savePhoto = image =>
  saveArea(image, {
    x: 0,
    y: 0,
    width: image.videoWidth ?? image.width,
    height: image.videoHeight ?? image.height,
  });

export const preparePhoto = async uri => savePhoto(await load(uri));

export const cropPhoto = async (photo, area) =>
  saveArea(await load(photo.uri), areaWithin(photo, area));
