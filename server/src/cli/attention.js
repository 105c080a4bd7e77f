import { Argument } from 'commander';
import { FROM_ENGINEERS } from './collections.js';
import { asOfficeCommand } from './officeCommand.js';
import { option } from './options.js';

const DECISIONS = {
  approve: { leave: { status: 'approved' }, expenses: { state: 'approved' } },
  decline: { leave: { status: 'declined' }, expenses: { state: 'rejected' } },
};

async function listAttention(office, { json }) {
  const { findAttention } = await import('../attention/findAttention.js');
  const { describeAttention } =
    await import('../attention/describeAttention.js');
  const items = await findAttention(office);
  return json ? JSON.stringify(items) : describeAttention(items);
}

const addRecordCommand = (program, name, description, collections) =>
  program
    .command(name)
    .description(description)
    .addArgument(new Argument('<collection>', 'its kind').choices(collections))
    .argument('<id>', 'its id, as "fieldjob attention" gives it');

export function addAttentionCommands(program) {
  asOfficeCommand(
    program
      .command('attention')
      .description('list what needs the office now, most pressing first')
      .addOption(option('--json', 'print the list as JSON')),
    listAttention,
  );

  for (const [name, changes] of Object.entries(DECISIONS)) {
    asOfficeCommand(
      addRecordCommand(
        program,
        name,
        `${name} a leave request or an expense`,
        Object.keys(changes),
      ),
      async (office, collection, id) => {
        const { status, state } = await office.patch(
          collection,
          id,
          changes[collection],
        );
        return `${id} is ${status ?? state}.`;
      },
    );
  }

  asOfficeCommand(
    addRecordCommand(
      program,
      'handled',
      'take a flagged record off the attention list',
      FROM_ENGINEERS,
    ),
    async (office, collection, id) => {
      await office.patch(collection, id, { handled: true });
      return `${id} is handled.`;
    },
  );
}
