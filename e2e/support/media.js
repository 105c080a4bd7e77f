import jpeg from 'jpeg-js';

/** `within` is a locator around one picker, for a page that has several. */
export async function takePhoto(phone, within = phone.page) {
  await within.getByRole('button', { name: 'Take photo' }).tap();
  await phone.tap('Shutter');
  await phone.tap('Use photo');
  await phone.button('Use photo').waitFor({ state: 'detached' });
}

/** `files` are Playwright's: paths, or `{name, mimeType, buffer}`. */
export async function pickFiles(phone, files, within = phone.page) {
  const chooser = phone.page.waitForEvent('filechooser');
  await within.getByRole('button', { name: 'Library' }).tap();
  await (await chooser).setFiles(files);
}

/** One finger's path over `target`, as `[across, down]` shares of its size. */
export async function dragOver(phone, target, path) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  const screen = await phone.context.newCDPSession(phone.page);
  for (const [index, [across, down]] of path.entries()) {
    await screen.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * across, y: y + height * down }],
    });
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await screen.detach();
}

const SCRAWL = [
  [0.15, 0.7],
  [0.25, 0.2],
  [0.35, 0.75],
  [0.5, 0.35],
  [0.6, 0.7],
  [0.85, 0.5],
];

/** Signs on the last pad of the page, or on the one with that `label`. */
export const sign = (phone, label = /sign/i) =>
  dragOver(phone, phone.role('img', label).last(), SCRAWL);

/** A file for the picker: black on the left half, and white on the right. */
export function aPhoto(width = 400, height = 300) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let row = 0; row < height; row += 1) {
    data.fill(0, row * width * 4, (row + 0.5) * width * 4);
  }
  const buffer = jpeg.encode({ width, height, data }).data;
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** A photo as the office gets it, with the brightness (0 to 255) at any spot. */
export async function officePhoto(office, id) {
  const { body } = await office.request('GET', `/office/media/${id}/file`);
  const { width, height, data } = jpeg.decode(body);
  const brightnessAt = ([across, down]) => {
    const at =
      4 * (Math.floor(height * down) * width + Math.floor(width * across));
    return Math.max(...data.subarray(at, at + 3));
  };
  return { width, height, brightnessAt };
}
