import { randomUUID } from 'node:crypto';
import { lookUp } from '../officeClient/lookUp.js';
import { asOfficeCommand } from './officeCommand.js';

const TICKET = ['<ticket>', 'its id or reference'];

async function cancel(office, name) {
  const { id, reference } = await lookUp(office, 'tickets', name);
  await office.patch('tickets', id, { status: 'cancelled' });
  return `${reference} is cancelled.`;
}

async function reassign(office, name, engineerName) {
  const { id, reference } = await lookUp(office, 'tickets', name);
  const engineer = await lookUp(office, 'engineers', engineerName);
  await office.patch('tickets', id, { assignedEngineerId: engineer.id });
  return `${reference} is with ${engineer.displayName}.`;
}

async function reissue(office, name) {
  const { id, reference } = await lookUp(office, 'tickets', name);
  const { visit } = await office.patch('tickets', id, { status: 'assigned' });
  return `${reference} is assigned again, for visit ${visit}.`;
}

async function sendMessage(office, to, body) {
  const [collection, field] = to.includes('@')
    ? ['engineers', 'engineerId']
    : ['tickets', 'ticketId'];
  const { id } = await lookUp(office, collection, to);
  await office.put('messages', [{ id: randomUUID(), body, [field]: id }]);
  return 'Sent.';
}

export function addDispatchCommands(program) {
  const command = (name, description) =>
    program.command(name).description(description);

  asOfficeCommand(
    command('cancel', 'cancel a ticket').argument(...TICKET),
    cancel,
  );
  asOfficeCommand(
    command('reassign', 'give a ticket to another engineer, as a new visit')
      .argument(...TICKET)
      .argument('<engineer>', 'their e-mail or id'),
    reassign,
  );
  asOfficeCommand(
    command('reissue', 'send the same engineer back, as a new visit').argument(
      ...TICKET,
    ),
    reissue,
  );
  asOfficeCommand(
    command('message', 'send a message to an engineer, or about a ticket')
      .argument('<to>', "an engineer's e-mail, or a ticket's id or reference")
      .argument('<text>', 'the message, in quotes'),
    sendMessage,
  );
}
