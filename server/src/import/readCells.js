// Each reader takes a cell's text, and throws the rest of a sentence that begins with that text.
import { squash } from '#domain/text';

const YES_OR_NO = new Map([
  ...['yes', 'y', 'true', '1'].map(word => [word, true]),
  ...['no', 'n', 'false', '0'].map(word => [word, false]),
]);

/** Plain spaces and accents, without the apostrophe that an export puts before a would-be formula. */
export const readText = text =>
  text
    .replace(/^'(?=[=+\-@＝＋－＠])/, '')
    .replaceAll('\u00a0', ' ')
    .normalize();

/** A reference or a phone number, which a spreadsheet may have taken for an amount. */
export function readCode(text) {
  if (/^\d([.,]\d+)?E\+\d+$/.test(text)) {
    throw new Error(
      'has lost digits. Format the column as text, and retype it.',
    );
  }
  return readText(text);
}

/** Puts back the 0 or the + that a spreadsheet drops from a UK number. */
export const readPhone = text =>
  readCode(text)
    .replace(/^[1-378]\d{9}$/, '0$&')
    .replace(/^44\d{10}$/, '+$&');

export function readRegistration(text) {
  if (!squash(text)) throw new Error('is not a registration.');
  return readText(text);
}

export const readList = text =>
  readText(text)
    .split(/[;,|\n]/)
    .map(item => item.trim())
    .filter(Boolean);

export const readOneOf = options => {
  const byName = new Map(options.map(option => [squash(option), option]));
  return text => {
    const option = byName.get(squash(text));
    if (!option) throw new Error(`is not one of ${options.join(', ')}.`);
    return option;
  };
};

export function readYesOrNo(text) {
  const answer = YES_OR_NO.get(text.toLowerCase());
  if (answer === undefined) throw new Error('is not yes or no.');
  return answer;
}

/** No coordinate reaches a thousand, so a comma can only be the decimal mark. */
export function readDegrees(text) {
  const plain = readText(text).replace(',', '.').replace(/[−–]/, '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain)) {
    throw new Error('is not in decimal degrees, as in 53.7997 or -1.5492.');
  }
  return Number(plain);
}

export function readWholeNumber(text) {
  const [, digits] =
    /^(\d+|\d{1,3}(?:[,\s]\d{3})+)(?:[.,]00?)?$/.exec(text) ?? [];
  if (!digits) throw new Error('is not a whole number, as in 42000 or 42,000.');
  return Number(digits.replace(/\D/g, ''));
}
