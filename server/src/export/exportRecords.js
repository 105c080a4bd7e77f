import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { loadTemplates } from '../officeClient/templates.js';
import { EXPORTS } from './layouts.js';

// The byte-order mark makes Excel read UTF-8. The extra quotes keep a cell whole in a
// spreadsheet that also splits on semicolons or tabs, where its second half could be a formula.
const CSV_OPTIONS = {
  bom: true,
  header: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[;\t\r\n]/,
  cast: {
    boolean: answer => (answer ? 'yes' : 'no'),
    object: list => list.join('; '),
  },
};

async function loadNames(office, columns) {
  const [engineers, references, templateOf] = await Promise.all([
    columns.engineerName && office.collect('engineers'),
    columns.ticketReference &&
      office.collect('tickets', { keep: ticket => ticket.reference }),
    columns.answers && loadTemplates(office),
  ]);
  return { engineers, references, templateOf };
}

/** What `convert` makes of each record in the range, oldest first. */
async function collectInRange(office, collection, { from, to }, convert) {
  const { dateField, daysOf } = EXPORTS[collection];
  const isInRange = record => {
    if (!from && !to) return true;
    const [first, last = first] = daysOf(record);
    return !(last < from || first > to);
  };
  const kept = await office.collect(collection, {
    keep: record =>
      isInRange(record) && {
        date: Date.parse(record[dateField]),
        output: convert(record),
      },
  });
  return [...kept.values()]
    .sort((a, b) => a.date - b.date)
    .map(({ output }) => output);
}

function* jsonList(items) {
  yield '[';
  for (const [index, item] of items.entries())
    yield `${index > 0 ? ',' : ''}\n${item}`;
  yield '\n]\n';
}

/** A stream of a collection as `format`, for the UK days `from` to `to`. */
export async function exportRecords(office, collection, { format, ...range }) {
  if (format === 'json') {
    return Readable.from(
      jsonList(await collectInRange(office, collection, range, JSON.stringify)),
    );
  }
  const { columns } = EXPORTS[collection];
  const names = await loadNames(office, columns);
  const cells = Object.values(columns);
  const rows = await collectInRange(office, collection, range, record =>
    cells.map(cell => cell(record, names)),
  );
  return Readable.from(rows).pipe(
    stringify({ ...CSV_OPTIONS, columns: Object.keys(columns) }),
  );
}
