import { addStoreOptions, option, withStore } from './options.js';

const describeKey = ({ id, officeKey }) =>
  `Company id: ${id}\nOffice key: ${officeKey}\nKeep the key safe: it cannot be shown again.`;

const describeStatus = ({ name, status }) => `${name} is now ${status}.`;

const SUBCOMMANDS = [
  {
    usage: 'add <name>',
    description: 'make a company with the starter templates and an office key',
    run: (companies, store, name) => companies.addCompany(store, name),
    describe: describeKey,
  },
  {
    usage: 'suspend <id>',
    description: "lock out a company's engineers and office; nothing is lost",
    run: (companies, store, id) =>
      companies.setCompanyStatus(store, id, 'suspended'),
    describe: describeStatus,
  },
  {
    usage: 'activate <id>',
    description: 'let a suspended company back in',
    run: (companies, store, id) =>
      companies.setCompanyStatus(store, id, 'active'),
    describe: describeStatus,
  },
  {
    usage: 'new-key <id>',
    description: 'replace the office key; the old one stops working at once',
    run: (companies, store, id) => companies.renewOfficeKey(store, id),
    describe: describeKey,
  },
  {
    usage: 'list',
    description: 'show the id, status and name of every company',
    run: (companies, store) => companies.listCompanies(store),
    describe: list =>
      list
        .map(({ id, status, name }) => `${id}\t${status}\t${name}`)
        .join('\n') ||
      'No companies yet. Make one with "fieldjob company add NAME".',
  },
];

export function addCompanyCommand(program) {
  const company = program
    .command('company')
    .description(
      'add, suspend and activate companies, and replace office keys',
    );

  for (const { usage, description, run, describe } of SUBCOMMANDS) {
    const command = addStoreOptions(company.command(usage))
      .description(description)
      .addOption(option('--json', 'print the result as JSON'));
    command.action(async () => {
      const options = command.opts();
      const companies = await import('../companies.js');
      const result = await withStore(options, store =>
        run(companies, store, ...command.args),
      );
      console.log(options.json ? JSON.stringify(result) : describe(result));
    });
  }
}
