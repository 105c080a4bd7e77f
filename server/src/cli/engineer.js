import { randomBytes, randomUUID } from 'node:crypto';
import { lookUp } from '../officeClient/lookUp.js';
import { asOfficeCommand } from './officeCommand.js';
import { option } from './options.js';

const passwordOption = () =>
  option(
    '--password <password>',
    'use this password, in place of a random one',
  );

// Sixty-four bits, in groups that are easy to type on a phone.
const randomPassword = () =>
  randomBytes(8).toString('hex').match(/..../g).join('-');

/** Runs `apply(password)`, and shows the password only if it was made up here. */
async function withPassword(options, apply) {
  const password = options.password ?? randomPassword();
  const outcome = await apply(password);
  return options.password ? outcome : `${outcome}\nPassword: ${password}`;
}

const add = (office, email, displayName, options) =>
  withPassword(options, async password => {
    await office.put('engineers', [
      { id: randomUUID(), email, displayName, password },
    ]);
    return `Added ${displayName}.`;
  });

const resetPassword = (office, { id, displayName }, options) =>
  withPassword(options, async password => {
    await office.patch('engineers', id, { password });
    return `${displayName} has a new password, and is signed out everywhere.`;
  });

const setDisabled =
  (disabled, outcome) =>
  async (office, { id, displayName }) => {
    await office.patch('engineers', id, { disabled });
    return `${displayName} ${outcome}.`;
  };

async function signOut(office, { id, displayName }) {
  await office.endSessions(id);
  return `${displayName} is signed out everywhere.`;
}

export function addEngineerCommand(program) {
  const engineer = program
    .command('engineer')
    .description('add and disable engineers, reset passwords and end sessions');

  const aboutOne = (name, description, run) =>
    asOfficeCommand(
      engineer
        .command(name)
        .description(description)
        .argument('<engineer>', 'their e-mail or id'),
      async (office, who, options) =>
        run(office, await lookUp(office, 'engineers', who), options),
    );

  asOfficeCommand(
    engineer
      .command('add')
      .description('add an engineer, and print their password')
      .argument('<email>', 'their work e-mail')
      .argument('<name>', 'their name, in quotes')
      .addOption(passwordOption()),
    add,
  );
  aboutOne(
    'reset-password',
    'set a new password, and end their sessions',
    resetPassword,
  ).addOption(passwordOption());
  aboutOne('sign-out', 'end their sessions, as after losing a phone', signOut);
  aboutOne(
    'disable',
    'lock them out; their records stay',
    setDisabled(true, 'is locked out'),
  );
  aboutOne(
    'enable',
    'let them back in',
    setDisabled(false, 'can sign in again'),
  );
}
