import { Buffer } from 'node:buffer';
import jpeg from 'jpeg-js';

/** A bitmap whose pixel at x, y is the source's pixel at `from(x, y)`. */
const redraw = (source, width, height, from) => {
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [sourceX, sourceY] = from(x, y);
      pixels[y * width + x] = source.pixels[sourceY * source.width + sourceX];
    }
  }
  return { width, height, pixels };
};

/** The stored pixels as the EXIF standard says that they should be seen. */
export const orient = (bitmap, orientation) => {
  const { width, height } = bitmap;
  const [right, bottom] = [width - 1, height - 1];
  const from = {
    1: (x, y) => [x, y],
    2: (x, y) => [right - x, y],
    3: (x, y) => [right - x, bottom - y],
    4: (x, y) => [x, bottom - y],
    5: (x, y) => [y, x],
    6: (x, y) => [y, bottom - x],
    7: (x, y) => [right - y, bottom - x],
    8: (x, y) => [right - y, x],
  }[orientation];
  return orientation > 4
    ? redraw(bitmap, height, width, from)
    : redraw(bitmap, width, height, from);
};

export const decode = bytes => {
  const { width, height, data } = jpeg.decode(bytes, { useTArray: true });
  return { width, height, pixels: new Uint32Array(data.buffer) };
};

export const encode = ({ width, height, pixels }) =>
  jpeg.encode({ width, height, data: Buffer.from(pixels.buffer) }, 90).data;

export const colourAt = ({ width, pixels }, x, y) => {
  const pixel = pixels[Math.floor(y) * width + Math.floor(x)];
  return [...new Uint8Array(Uint32Array.of(pixel).buffer).slice(0, 3)];
};

const CLOCKWISE = { 90: 6, 180: 3, 270: 8 };

/**
 * Stands in for nitro-image 0.15 and the file system. Android ignores the EXIF
 * orientation. iOS keeps it as a flag, which a resize applies and a crop loses.
 */
export const installNitroImage = os => {
  const files = new Map();
  const unfreed = new Set();
  const fileAt = uri => files.get(uri.replace('file://', ''));

  const image = (stored, flag = 1) => {
    const seen = flag === 1 ? stored : orient(stored, flag);
    const { width, height } = seen;
    const self = {
      width,
      height,
      resizeAsync: async (w, h) =>
        image(
          redraw(seen, w, h, (x, y) => [
            Math.floor((x * width) / w),
            Math.floor((y * height) / h),
          ]),
        ),
      rotateAsync: async degrees => image(orient(seen, CLOCKWISE[degrees])),
      mirrorHorizontallyAsync: async () => image(orient(seen, 2)),
      cropAsync: async (x1, y1, x2, y2) => {
        if (x1 < 0 || y1 < 0 || x2 > stored.width || y2 > stored.height) {
          throw new Error('The crop lies outside the bitmap');
        }
        return image(
          redraw(stored, x2 - x1, y2 - y1, (x, y) => [x1 + x, y1 + y]),
        );
      },
      saveToTemporaryFileAsync: async (format, quality) => {
        const path = `/cache/${files.size}.${format}`;
        const bytes = Buffer.alloc(width);
        files.set(path, { bytes, bitmap: stored, orientation: flag, quality });
        return path;
      },
      dispose: () => unfreed.delete(self),
    };
    unfreed.add(self);
    return self;
  };

  jest.doMock('react-native-nitro-image', () => ({
    Images: {
      loadFromFileAsync: async uri => {
        const { bytes, bitmap = decode(bytes), orientation } = fileAt(uri);
        return image(bitmap, os === 'ios' ? orientation : 1);
      },
    },
  }));
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    stat: async path => ({ size: fileAt(path).bytes.length }),
    read: async (path, length, position) =>
      fileAt(path).bytes.toString('latin1', position, position + length),
  }));

  return {
    unfreed,
    fileAt,
    addFile: (bytes, orientation = 1) => {
      const path = `/picked/${files.size}.jpg`;
      files.set(path, { bytes, orientation });
      return `file://${path}`;
    },
  };
};
