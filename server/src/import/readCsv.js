import { OFFICE_SCHEMAS } from '#domain/schemas/office';
import { squash } from '#domain/text';
import { EXPORTS } from '../export/layouts.js';
import { CSV_LAYOUTS, fieldFinder } from './csvLayouts.js';
import { readTable } from './readTable.js';

const MAX_QUOTED_CHARACTERS = 60;
const TOTAL = /^(sub|grand )?totals?:?$/i;
const FAILED_FORMULA = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!)$/;

/** The field that each column gives. A field's own name wins over another name for it. */
function fieldsOf({ cells }, fieldOf) {
  const ownNames = new Set(cells.map(squash));
  return cells.map(title => {
    const field = fieldOf(title);
    return field &&
      (squash(title) === squash(field) || !ownNames.has(squash(field)))
      ? field
      : undefined;
  });
}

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

function assertColumns(collection, { line }, fields) {
  const missing = OFFICE_SCHEMAS[collection].required.filter(
    field => field !== 'id' && !fields.includes(field),
  );
  if (missing.length > 0) {
    throw new Error(
      `Line ${line}: the header has no column for ${missing.join(', ')}.`,
    );
  }
}

// The UK lies from 49° to 61° north, and from 9° west to 2° east.
const hasSwappedDegrees = ({ siteLat, siteLng }) =>
  siteLng > 49 && siteLng < 61 && siteLat > -9 && siteLat < 2;

function faultInRow(cells, columnCount, fieldOf) {
  if (cells.slice(columnCount).some(Boolean)) {
    return `it has ${cells.length} cells, and the header has ${columnCount}. Put quotes round a cell that holds the separator.`;
  }
  if (cells.slice(0, 2).every(fieldOf)) {
    return 'it is another header. Import each table as a file of its own.';
  }
  return TOTAL.test(cells[0]) && 'it is a row of totals. Remove it.';
}

function readRow({ line, cells }, fields, readers, fieldOf) {
  const entry = { place: `line ${line}`, order: line, record: {} };
  const rowFault = faultInRow(cells, fields.length, fieldOf);
  if (rowFault) return { entry, problems: [{ entry, message: rowFault }] };

  const problems = [];
  cells.forEach((text, index) => {
    const field = fields[index];
    if (!field || !text) return;
    try {
      if (FAILED_FORMULA.test(text))
        throw new Error('is a formula that failed.');
      entry.record[field] = readers[field](text);
    } catch (error) {
      const quoted = JSON.stringify(text.slice(0, MAX_QUOTED_CHARACTERS));
      problems.push({ entry, field, message: `${quoted} ${error.message}` });
    }
  });
  if (hasSwappedDegrees(entry.record)) {
    const message = 'its latitude and longitude are the wrong way round.';
    problems.push({ entry, message });
  }
  return { entry, problems };
}

function ignoredColumns(collection, { header, rows }, fields) {
  return header.cells.flatMap((title, index) => {
    if (fields[index] || Object.hasOwn(EXPORTS[collection].columns, title))
      return [];
    if (title) return title;
    const used = rows.find(({ cells }) => cells[index]);
    return used ? `one with no title, used on line ${used.line}` : [];
  });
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
  const fields = fieldsOf(table.header, fieldOf);
  assertColumns(collection, table.header, fields);
  const rows = table.rows.map(row =>
    readRow(row, fields, layout.readers, fieldOf),
  );
  return {
    titles: titlesByField(table.header, fields),
    entries: rows.map(row => row.entry),
    problems: rows.flatMap(row => row.problems),
    ignoredColumns: ignoredColumns(collection, table, fields),
  };
}
