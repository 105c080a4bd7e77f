import { parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const LENIENT = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: '\n',
};

const isBlank = cells => cells.every(cell => cell === '');

/** The header is the early row, under whichever delimiter, that names the most known columns. */
function findHeader(text, isKnownColumn) {
  const start = text.split('\n', HEADER_SEARCH_ROWS).join('\n');
  let best = { score: 0 };
  for (const delimiter of DELIMITERS) {
    const rows = parse(start, {
      ...LENIENT,
      delimiter,
      skip_records_with_error: true,
    });
    rows.forEach((cells, index) => {
      const score = cells.filter(isKnownColumn).length;
      if (score > best.score) best = { score, delimiter, index };
    });
  }
  return best.score > 0 ? best : null;
}

const countLineBreaks = cells =>
  cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), 0);

/**
 * Reads CSV as offices save it. Gives the header and the rows under it, each as
 * `{line, cells}`, or null when no row looks like a header.
 */
export function readTable(csv, isKnownColumn) {
  const text = csv.replace(/\r\n?/g, '\n');
  const found = findHeader(text, isKnownColumn);
  if (!found) return null;

  let nextLine = 1;
  const rows = parse(text, { ...LENIENT, delimiter: found.delimiter }).map(
    cells => {
      const line = nextLine;
      nextLine += 1 + countLineBreaks(cells);
      return { line, cells: cells.map(cell => cell.trim()) };
    },
  );
  const header = rows[found.index];
  const repeatsHeader = cells =>
    header.cells.every((name, index) => name === cells[index]);
  return {
    header,
    rows: rows
      .slice(found.index + 1)
      .filter(({ cells }) => !isBlank(cells) && !repeatsHeader(cells)),
  };
}
