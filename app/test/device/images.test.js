import { Buffer } from 'node:buffer';
import {
  colourAt,
  encode,
  installNitroImage,
  orient,
} from './doubles/nitroImage';
import { startPhone } from './doubles/phone';

const COLOURS = {
  red: 0xff0000ff,
  green: 0xff00ff00,
  blue: 0xffff0000,
  black: 0xff000000,
};
const UPRIGHT = ['red', 'green', 'blue', 'black'];

/** A picture with a different colour in each quarter. */
const quarters = (width, height) => ({
  width,
  height,
  pixels: Uint32Array.from({ length: width * height }, (_, i) => {
    const isRight = i % width >= width / 2;
    const isLow = i >= (width * height) / 2;
    return COLOURS[UPRIGHT[2 * isLow + isRight]];
  }),
});

const corners = bitmap =>
  [0.1, 0.9].flatMap(down =>
    [0.1, 0.9].map(across => {
      const rgb = colourAt(bitmap, bitmap.width * across, bitmap.height * down);
      return UPRIGHT[rgb.findIndex(level => level > 128)] ?? 'black';
    }),
  );

/** A JPEG as a camera would store it: turned, with a tag that says how. */
const cameraJpeg = (upright, orientation) => {
  const undo = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const plain = encode(orient(upright, undo));
  const exif = Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
  return Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]);
};

describe.each(['ios', 'android'])('photos on %s', os => {
  let disk, images;
  const prepare = (upright, orientation) =>
    images.preparePhoto(
      disk.addFile(cameraJpeg(upright, orientation), orientation),
    );
  const savedCorners = photo => corners(disk.fileAt(photo.uri).bitmap);

  beforeAll(() => {
    startPhone(os);
    disk = installNitroImage(os);
    images = require('../../src/device/media/images');
  });

  afterEach(() => expect(disk.unfreed.size).toBe(0));

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'orientation %i comes out upright',
    async orientation => {
      const photo = await prepare(quarters(64, 32), orientation);
      expect(photo).toMatchObject({ width: 64, height: 32 });
      expect(savedCorners(photo)).toEqual(UPRIGHT);
    },
  );

  test('a picture with no metadata is left as it stands', async () => {
    const uri = disk.addFile(encode(quarters(64, 32)));
    expect(savedCorners(await images.preparePhoto(uri))).toEqual(UPRIGHT);
  });

  test('a large photo becomes a 2000 px JPEG at quality 70', async () => {
    const photo = await prepare(quarters(32, 4000), 6);
    const file = disk.fileAt(photo.uri);
    expect(photo).toEqual({
      uri: expect.stringMatching(/^file:\/\/\/cache\/.*\.jpg$/),
      mime: 'image/jpeg',
      bytes: file.bytes.length,
      width: 16,
      height: 2000,
    });
    expect(file.quality).toBe(70);
  });

  test('a crop cuts what was seen, and stays on the photo', async () => {
    const photo = await prepare(quarters(64, 32), 6);
    const area = { x: 40.4, y: -5, width: 100, height: 37 };
    const cropped = await images.cropPhoto(photo, area);
    expect(cropped).toMatchObject({ width: 24, height: 32 });
    expect(savedCorners(cropped)).toEqual(['green', 'green', 'black', 'black']);
  });

  describe('from the library', () => {
    const launchImageLibrary = jest.fn();
    const picker = () => require('../../src/device/media/picker');

    beforeAll(() => {
      jest.doMock('react-native-image-picker', () => ({ launchImageLibrary }));
    });

    test('are prepared, up to the limit', async () => {
      const uri = disk.addFile(cameraJpeg(quarters(64, 32), 8), 8);
      launchImageLibrary.mockResolvedValue({ assets: Array(3).fill({ uri }) });
      const photos = await picker().pickPhotos(2);
      expect(photos.map(savedCorners)).toEqual([UPRIGHT, UPRIGHT]);
    });

    test('are none when cancelled, and a failure is an error', async () => {
      launchImageLibrary.mockResolvedValue({ didCancel: true });
      expect(await picker().pickPhotos()).toEqual([]);
      expect(await picker().pickVideo()).toBeNull();
      launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
      await expect(picker().pickPhotos()).rejects.toThrow('permission');
    });
  });
});
