import { EXPORTS } from '../export/layouts.js';
import { CSV_LAYOUTS, fieldFinder } from './csvLayouts.js';
import { readTable } from './readTable.js';

const MAX_QUOTED_CHARACTERS = 60;

function titlesByField({ line, cells }, fields) {
  const titles = new Map();
  fields.forEach((field, index) => {
    if (titles.has(field)) {
      throw new Error(
        `Line ${line}: the columns "${titles.get(field)}" and "${cells[index]}" both give ${field}. Remove one.`,
      );
    }
    if (field) titles.set(field, cells[index]);
  });
  return titles;
}

function readRow({ line, cells }, fields, readers) {
  const entry = { place: `line ${line}`, order: line, record: {} };
  const problems = [];
  if (cells.slice(fields.length).some(Boolean)) {
    const message = `it has ${cells.length} cells, and the header has ${fields.length}. Put quotes round a cell that holds the separator.`;
    return { entry, problems: [{ entry, message }] };
  }
  cells.forEach((text, index) => {
    const field = fields[index];
    if (!field || !text) return;
    try {
      entry.record[field] = readers[field](text);
    } catch (error) {
      const quoted = JSON.stringify(text.slice(0, MAX_QUOTED_CHARACTERS));
      problems.push({ entry, field, message: `${quoted} ${error.message}` });
    }
  });
  return { entry, problems };
}

/** Gives `{entries, problems, titles, ignoredColumns}`, where an entry is a record and its place in the file. */
export function readCsv(collection, text) {
  const layout = CSV_LAYOUTS[collection];
  const fieldOf = fieldFinder(layout);
  const table = readTable(text, fieldOf);
  if (!table) {
    throw new Error(
      `No header row was found. The columns for ${collection} are ${Object.keys(layout.readers).join(', ')}.`,
    );
  }
  const fields = table.header.cells.map(fieldOf);
  const rows = table.rows.map(row => readRow(row, fields, layout.readers));
  const isExported = title => Object.hasOwn(EXPORTS[collection].columns, title);
  return {
    titles: titlesByField(table.header, fields),
    entries: rows.map(row => row.entry),
    problems: rows.flatMap(row => row.problems),
    ignoredColumns: table.header.cells.filter(
      (title, index) => title && !fields[index] && !isExported(title),
    ),
  };
}
