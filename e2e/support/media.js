import jpeg from 'jpeg-js';
import { openForm } from './forms.js';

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
  const { width, height, data, exifBuffer } = jpeg.decode(body);
  const brightnessAt = ([across, down]) => {
    const at =
      4 * (Math.floor(height * down) * width + Math.floor(width * across));
    return Math.max(...data.subarray(at, at + 3));
  };
  return { width, height, brightnessAt, hasTags: Boolean(exifBuffer) };
}

const EVIDENCE = {
  id: 'evidence',
  name: 'Evidence',
  kind: 'general',
  fields: [
    { key: 'signature', label: 'Witness', type: 'signature' },
    { key: 'photos', label: 'Photos', type: 'photo' },
    { key: 'clips', label: 'Clips', type: 'video' },
  ],
};

/** A phone with an empty form open: a signature, photos and videos. */
export async function openEvidenceForm(scene, phoneOptions) {
  await scene.office.put('templates', [EVIDENCE]);
  const ticket = await scene.addTicket({ requiredTemplateIds: [EVIDENCE.id] });
  const phone = await scene.openPhone(phoneOptions);
  await phone.text(ticket.reference).first().tap();
  await openForm(phone, EVIDENCE.name);

  /** Submits, and gives the answers once the office has every file. */
  const submit = async () => {
    await phone.tap('Submit');
    const { values, mediaIds } = await scene.officeSees('submissions');
    for (const id of mediaIds) {
      await scene.officeSees('media', media => media.id === id);
    }
    return values;
  };
  const photos = phone.role('group', 'Photos');
  return { phone, submit, photos, clips: phone.role('group', 'Clips') };
}
