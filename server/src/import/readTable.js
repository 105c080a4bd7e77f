import { CsvError, parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const OPTIONS = {
  relax_column_count: true,
  record_delimiter: '\n',
  trim: true,
};

const isBlank = cells => cells.every(cell => cell === '');

/**
 * The header is the early row, under whichever delimiter, that names the most known
 * columns; or an earlier one that names over half as many, whose rows must not be lost.
 */
function findHeader(text, isKnownColumn) {
  const start = text.split('\n', HEADER_SEARCH_ROWS).join('\n');
  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(start, {
      ...OPTIONS,
      delimiter,
      relax_quotes: true,
      skip_records_with_error: true,
    }).map((cells, index) => ({
      score: cells.filter(isKnownColumn).length,
      delimiter,
      index,
    })),
  );
  const best = Math.max(...candidates.map(({ score }) => score));
  return candidates.find(({ score }) => score > best / 2);
}

const countLineBreaks = cells =>
  cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), 0);

// Quotes must be right: forgiving one that is never closed would swallow the rows after it.
function readRows(text, delimiter) {
  let nextLine = 1;
  function numbered(cells) {
    const line = nextLine;
    nextLine += 1 + countLineBreaks(cells);
    return { line, cells: cells.map(cell => cell.trim()) };
  }
  try {
    return parse(text, { ...OPTIONS, delimiter, on_record: numbered });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(
      `Line ${nextLine}, column ${error.column + 1}: a quotation mark is out of place. Put the whole cell in quotes, and double each one inside it.`,
    );
  }
}

/**
 * Reads CSV as offices save it. Gives the header and the rows under it, each as
 * `{line, cells}`, or null when no row looks like a header.
 */
export function readTable(csv, isKnownColumn) {
  const text = csv.replace(/\r\n?/g, '\n');
  const found = findHeader(text, isKnownColumn);
  if (!found) return null;

  const rows = readRows(text, found.delimiter);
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
