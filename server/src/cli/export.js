import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Argument } from 'commander';
import { isWorkbook } from '../import/readFile.js';
import { lookUp } from '../officeClient/lookUp.js';
import { EXPORTABLE } from './collections.js';
import { asOfficeCommand } from './officeCommand.js';
import { option } from './options.js';

const HELP = `
CSV is in pounds, miles, hours and UK time. JSON gives each record whole.

Examples:
  fieldjob export expenses --from 01/01/2027 --to 31/01/2027 > january.csv
  fieldjob export submissions --format json`;

async function writeOut(stream, output) {
  try {
    await pipeline(
      stream,
      output === '-' ? process.stdout : createWriteStream(output),
    );
  } catch (error) {
    // A reader such as `head` may stop once it has enough.
    if (error.code !== 'EPIPE')
      throw new Error(`Cannot write ${output}: ${error.message}`);
  }
}

async function readRange(options) {
  const { readDay } = await import('../import/readDates.js');
  const [from, to] = ['from', 'to'].map(name => {
    try {
      return options[name] && readDay(options[name]);
    } catch (error) {
      throw new Error(`--${name} "${options[name]}" ${error.message}`);
    }
  });
  if (from > to) throw new Error('--from is after --to.');
  return { from, to };
}

async function exportCollection(office, collection, options) {
  if (isWorkbook(options.output))
    throw new Error(
      'An export is no workbook. End its name in .csv, which Excel opens.',
    );
  const { exportRecords } = await import('../export/exportRecords.js');
  const format =
    options.format ?? (/\.json$/i.test(options.output) ? 'json' : 'csv');
  const records = await exportRecords(office, collection, {
    format,
    ...(await readRange(options)),
  });
  await writeOut(records, options.output);
}

async function saveReport(office, name, options) {
  const ticket = await lookUp(office, 'tickets', name);
  const output =
    options.output ??
    `report-${ticket.reference.replace(/[^\p{L}\p{N}-]+/gu, '_').slice(0, 60)}.pdf`;
  await writeOut(
    await office.download('tickets', ticket.id, 'report.pdf'),
    output,
  );
  return output !== '-' && `Wrote ${output}`;
}

export function addExportCommands(program) {
  asOfficeCommand(
    program
      .command('export')
      .description('write out a collection as CSV or JSON')
      .addArgument(
        new Argument('<collection>', 'what to export').choices(EXPORTABLE),
      )
      .addOption(
        option('--from <date>', 'the first day, as 06/01/2027 or 2027-01-06'),
      )
      .addOption(option('--to <date>', 'the last day'))
      .addOption(
        option(
          '--format <format>',
          'csv, unless the output ends in .json',
        ).choices(['csv', 'json']),
      )
      .addOption(
        option(
          '-o, --output <file>',
          'where to write; - is standard output',
        ).default('-'),
      )
      .addHelpText('after', HELP),
    exportCollection,
  );

  asOfficeCommand(
    program
      .command('report')
      .description(
        "save a ticket's timeline, forms, photos and signatures as a PDF",
      )
      .argument('<ticket>', 'its id or reference')
      .addOption(
        option(
          '-o, --output <file>',
          'where to write, in place of report-REFERENCE.pdf; - is standard output',
        ),
      ),
    saveReport,
  );

  asOfficeCommand(
    program
      .command('media')
      .description('save a photo, video or receipt')
      .argument('<id>', 'its id, as an export gives it')
      .argument('<file>', 'where to write; - is standard output'),
    async (office, id, file) =>
      writeOut(await office.download('media', id, 'file'), file),
  );
}
