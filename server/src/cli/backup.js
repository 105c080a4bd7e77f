import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { addStoreOptions, option, withStore } from './options.js';

async function makeBackup(file, options) {
  for (const folder of [options.data, dirname(file)]) {
    if (!existsSync(folder))
      throw new Error(`The folder ${folder} does not exist.`);
  }
  const { backUp } = await import('../backup/backUp.js');
  const { records, files, missingFiles } = await withStore(options, store =>
    backUp(store, file),
  );
  console.log(`Wrote ${file}. Records: ${records}. Files: ${files}.`);
  if (missingFiles > 0) {
    throw new Error(
      `The backup lacks ${missingFiles} of the uploaded files, which are not in ${options.data}. Check --data, or run it again if a document was being replaced.`,
    );
  }
}

const describeKey = ({ name, officeKey }) =>
  `The engineers of ${name} must sign in again. Its new office key cannot be shown again: ${officeKey}`;

const describeRestore = ({ madeAt, rows, files, newKeys }) =>
  [
    `Restored the backup of ${madeAt}. Records: ${rows.records}. Files: ${files}.`,
    'Phones will send again what it missed when they next connect.',
    ...newKeys.map(describeKey),
    'Repeat any password reset, lock-out or suspension that this store has not seen.',
  ].join('\n');

async function restoreBackup(file, options) {
  if (!existsSync(file)) throw new Error(`The file ${file} does not exist.`);
  const { restore } = await import('../backup/restore.js');
  const result = await withStore(options, store =>
    restore(store, file, options),
  );
  console.log(options.json ? JSON.stringify(result) : describeRestore(result));
  if (options.keepAccess && options.replace) {
    console.warn(
      "Despite --keep-access, a company that was already here keeps this store's office key, sessions and passwords. For a move, restore into an empty store.",
    );
  }
}

export function addBackupCommands(program) {
  addStoreOptions(program.command('backup'))
    .description('save every record and file; safe while the server runs')
    .argument('<file>', 'the backup to write, a .tar.gz')
    .action(makeBackup);

  addStoreOptions(program.command('restore'))
    .description('bring back a backup, into SQLite or PostgreSQL')
    .argument('<file>', 'the backup to read')
    .addOption(option('--replace', 'discard the companies that are there now'))
    .addOption(
      option(
        '--keep-access',
        "keep the backup's sessions and office keys: for a move, when none was revoked since",
      ).conflicts('revokeAccess'),
    )
    .addOption(
      option(
        '--revoke-access',
        'end the sessions and office keys that --replace would keep',
      ),
    )
    .addOption(option('--json', 'print the result as JSON'))
    .action(restoreBackup);
}
