import { COLOURS, MARGIN } from './sheet.js';

const PHOTOS_ACROSS = 3;
const GAP = 8;
const SIGNATURE_WIDTH = 180;
export const SIGNATURE_HEIGHT = 64;

// pdfkit unpacks these PNGs in a callback, where a damaged one would throw beyond anyone's reach.
const needsUnpacking = ({ image: png }) =>
  png &&
  (png.hasAlphaChannel || png.interlaceMethod || png.transparency.indexed);

function openPhoto(pdf, bytes) {
  try {
    const photo = pdf.openImage(bytes);
    return photo.width && photo.height && !needsUnpacking(photo)
      ? photo
      : undefined;
  } catch {
    return undefined;
  }
}

function drawPhoto(sheet, bytes, { x, y, side }) {
  const photo = bytes && openPhoto(sheet.pdf, bytes);
  sheet.pdf.rect(x, y, side, side).fill(COLOURS.mount);
  if (photo) {
    sheet.pdf.image(photo, x, y, {
      fit: [side, side],
      align: 'center',
      valign: 'center',
    });
    return;
  }
  const text = bytes
    ? 'This photo is on file, but cannot be printed here.'
    : 'This photo has not been received.';
  sheet.write({ text, colour: COLOURS.muted }, x + 16, y + side / 2 - 12, {
    width: side - 32,
    align: 'center',
  });
}

export const photoSide = sheet =>
  (sheet.width - (PHOTOS_ACROSS - 1) * GAP) / PHOTOS_ACROSS;

/** `readPhoto(id)` gives a photo's bytes, or nothing if it has not arrived. */
export async function drawPhotos(sheet, ids, readPhoto) {
  const side = photoSide(sheet);
  for (let first = 0; first < ids.length; first += PHOTOS_ACROSS) {
    const photos = await Promise.all(
      ids.slice(first, first + PHOTOS_ACROSS).map(readPhoto),
    );
    const y = sheet.makeRoom(side + GAP) + GAP;
    photos.forEach((bytes, column) =>
      drawPhoto(sheet, bytes, {
        x: MARGIN + column * (side + GAP),
        y,
        side,
      }),
    );
    sheet.pdf.y = y + side;
  }
  sheet.rule();
}

/** A row with the ink beside its label. */
export function drawSignature(
  sheet,
  label,
  { width, height, strokes },
  [labelShare],
) {
  const { pdf } = sheet;
  const top = sheet.makeRoom(SIGNATURE_HEIGHT + GAP) + GAP / 2;
  const left = MARGIN + labelShare * sheet.width;
  const scale = Math.min(SIGNATURE_WIDTH / width, SIGNATURE_HEIGHT / height);
  const within = (value, most) =>
    Math.min(Math.max(value * scale || 0, 0), most);
  const place = ([x, y]) => [
    left + within(x, SIGNATURE_WIDTH),
    top + within(y, SIGNATURE_HEIGHT),
  ];
  pdf.save().lineWidth(1.1).lineCap('round').lineJoin('round');
  for (const stroke of strokes.filter(points => points.length > 0)) {
    pdf.moveTo(...place(stroke[0]));
    for (const point of stroke) pdf.lineTo(...place(point));
  }
  pdf.stroke(COLOURS.ink).restore();
  sheet.write(label, MARGIN, top, { width: left - MARGIN - GAP });
  pdf.y = Math.max(pdf.y, top + SIGNATURE_HEIGHT);
  sheet.rule();
}
