import { groupThousands } from './text.js';

// A separator before one or two final digits is the decimal mark; any other groups thousands.
const AMOUNT_SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

// Whole pence, or null when the text is not an amount or could mean two ("1.250").
export const parsePence = text => {
  const bare = text.replace(/£|gbp|\s/gi, '');
  const match = AMOUNT_SPELLINGS.map(spelling => spelling.exec(bare)).find(
    Boolean,
  );
  if (!match || !/\d/.test(bare)) return null;
  const [, pounds, pence = ''] = match;
  return Number(pounds.replace(/\D/g, '') + pence.padEnd(2, '0'));
};

export const toPounds = pence => (pence / 100).toFixed(2);

export const formatMoney = pence => `£${groupThousands(toPounds(pence))}`;
