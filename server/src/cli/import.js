import { Argument } from 'commander';
import { FROM_OFFICE } from './collections.js';
import { asOfficeCommand } from './officeCommand.js';
import { option } from './options.js';

const HELP = `
Tickets, engineers and vehicles come from CSV, any collection from JSON, an
article from its Markdown and a document from its own file. Dates are day first,
and times are UK time. A bad file changes nothing.

CSV columns (* must be there):
  tickets    reference* customerName* siteAddress* siteLat* siteLng*
             scheduledStart* scheduledEnd* engineerEmail* description priority
             contactName contactPhone accessNotes requiredTemplateIds status id
  engineers  displayName* email* password (when new) vehicleIds disabled id
  vehicles   registration* make model lastOdometer id

Examples:
  fieldjob import tickets week.csv --dry-run
  fieldjob import documents "Gas safety.pdf" --folder Policies`;

export function addImportCommand(program) {
  const command = program
    .command('import')
    .description('add or replace records from a file')
    .addArgument(
      new Argument('<collection>', 'what the file holds').choices(FROM_OFFICE),
    )
    .argument('<file>', 'the file to read')
    .addOption(option('--dry-run', 'show what would change, and save nothing'))
    .addOption(
      option('--encoding <name>', "the file's text encoding").default('utf-8'),
    )
    .addOption(
      option(
        '--id <id>',
        "an article's or document's id, in place of its file name",
      ),
    )
    .addOption(option('--title <title>', "an article's or document's title"))
    .addOption(option('--category <name>', "an article's category"))
    .addOption(option('--folder <name>', "a document's folder"))
    .addHelpText('after', HELP);

  asOfficeCommand(command, async (...args) => {
    const { importFile } = await import('../import/importFile.js');
    return importFile(...args);
  });

  asOfficeCommand(
    program
      .command('withdraw')
      .description('take a document, an article or a vehicle off the phones')
      .addArgument(
        new Argument('<collection>', 'its kind').choices([
          'documents',
          'articles',
          'vehicles',
        ]),
      )
      .argument('<id>', 'its id'),
    async (office, collection, id) => {
      await office.remove(collection, id);
      return `Withdrew ${id}.`;
    },
  );
}
