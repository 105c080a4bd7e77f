import { extname } from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { LIMITS } from '#domain/limits';
import { groupThousands } from '#domain/text';
import { counted, oneLine } from '../wording.js';
import { CSV_LAYOUTS } from './csvLayouts.js';
import { giveIds, linkVehicles, naturalField } from './identity.js';
import { importArticle, importDocument } from './importContent.js';
import { importRecords } from './importRecords.js';
import { readCsv } from './readCsv.js';
import { isWorkbook, readTextFile } from './readFile.js';
import { readJson } from './readJson.js';

const CONTENT_IMPORTS = { articles: importArticle, documents: importDocument };
const NAMED_RECORDS = 5;

async function readRecords(collection, file, encoding) {
  if (extname(file).toLowerCase() === '.json')
    return readJson(await readTextFile(file, encoding));
  if (!CSV_LAYOUTS[collection])
    throw new Error(`Give ${collection} as a .json file.`);
  if (isWorkbook(file))
    throw new Error(`${file} is a workbook. Save the sheet as "CSV UTF-8".`);
  return readCsv(collection, await readTextFile(file, encoding));
}

/** A bar on standard error, for a file that takes more than one PUT. */
async function withProgress(rows, passes, work) {
  if (rows <= LIMITS.officePutRecords) return work(() => {});
  const bar = new SingleBar(
    {
      format: '{stage} {bar} {percentage}%',
      noTTYOutput: true,
      linewrap: null,
    },
    Presets.shades_classic,
  );
  bar.start(rows * passes, 0, { stage: 'Checking' });
  try {
    return await work((stage, count) => bar.increment(count, { stage }));
  } finally {
    bar.stop();
  }
}

function badFile(collection, problems, titles) {
  const standIns = {
    id: naturalField(collection),
    assignedEngineerId: 'engineerEmail',
  };
  const columnOf = field =>
    titles.get(field) ?? titles.get(standIns[field]) ?? field;
  const kind = titles.size > 0 ? 'column' : 'field';
  const lines = problems.map(({ entry, field, message }) =>
    oneLine(
      `${entry.place}${field ? `, ${kind} "${columnOf(field)}"` : ''}: ${message}`,
    ),
  );
  const badRows = new Set(problems.map(({ entry }) => entry)).size;
  return new Error(
    `Nothing was imported. Mend ${counted(badRows, 'record')} and try again:\n${lines.join('\n')}`,
  );
}

function warnOf(what, names) {
  if (names.length > 0) console.warn(oneLine(`${what}: ${names.join(', ')}`));
}

async function importList(office, collection, file, { encoding, dryRun }) {
  const content = await readRecords(collection, file, encoding);
  const records = content.entries.map(entry => entry.record);
  warnOf('Ignoring unknown columns', content.ignoredColumns);
  await giveIds(office, collection, records);
  if (collection === 'engineers') {
    warnOf(
      'No vehicle has these ids or registrations yet',
      await linkVehicles(office, records),
    );
  }
  const { results, problems } = await withProgress(
    content.entries.length,
    dryRun ? 1 : 2,
    onProgress =>
      importRecords(office, collection, content, { dryRun, onProgress }),
  );
  if (problems.length > 0) throw badFile(collection, problems, content.titles);
  return results;
}

function describeKept(results) {
  const fields = new Set(results.flatMap(({ kept = [] }) => kept));
  return [...fields].map(field => {
    const ids = results
      .filter(({ kept }) => kept?.includes(field))
      .map(({ id }) => id);
    const named =
      ids.slice(0, NAMED_RECORDS).join(', ') +
      (ids.length > NAMED_RECORDS ? ', …' : '');
    return `Kept the present ${field} of ${counted(ids.length, 'record')}: ${named}`;
  });
}

function describeResults(results, dryRun) {
  const preview = results
    .filter(({ outcome }) => dryRun && outcome !== 'unchanged')
    .map(({ id, outcome }) => `${id} would be ${outcome}`);
  const totals = ['added', 'changed', 'unchanged'].map(
    outcome =>
      `${groupThousands(results.filter(result => result.outcome === outcome).length)} ${outcome}`,
  );
  const summary = `${totals.join(', ')}.${dryRun ? ' This was a dry run, so nothing was saved.' : ''}`;
  return [...preview, ...describeKept(results), summary].join('\n');
}

/** Imports a file, and says what came of it. */
export async function importFile(office, collection, file, options) {
  const importContent =
    extname(file).toLowerCase() !== '.json' && CONTENT_IMPORTS[collection];
  const results = importContent
    ? await importContent(office, file, options)
    : await importList(office, collection, file, options);
  return describeResults(results, options.dryRun);
}
