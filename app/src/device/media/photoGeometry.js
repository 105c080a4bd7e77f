import { LIMITS } from '@fieldjob/domain/limits';

const clamp = (value, min, max) =>
  Math.min(Math.max(Math.round(value), min), max);

/** The size at which a photo is kept. Small ones are never enlarged. */
export const keptSize = ({ width, height }) => {
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(width, height));
  return {
    width: clamp(width * scale, 1, LIMITS.photoLongEdge),
    height: clamp(height * scale, 1, LIMITS.photoLongEdge),
  };
};

/** The part of a rectangle that lies on the photo, in whole pixels. */
export const areaWithin = (photo, area) => {
  const x = clamp(area.x, 0, photo.width - 1);
  const y = clamp(area.y, 0, photo.height - 1);
  return {
    x,
    y,
    width: clamp(area.x + area.width, x + 1, photo.width) - x,
    height: clamp(area.y + area.height, y + 1, photo.height) - y,
  };
};
