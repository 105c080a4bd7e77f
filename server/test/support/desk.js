import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { exportRecords } from '../../src/export/exportRecords.js';
import { importFile } from '../../src/import/importFile.js';
import { createOfficeClient } from '../../src/officeClient/officeClient.js';
import { runCommand } from './command.js';
import { setScene } from './scene.js';
import { makeFolder, removeFolder } from './server.js';

/** The scene, with an office desk: a folder for files, and the office's commands. All ends with the test `t`. */
export async function setDesk(t, server, ticketFields) {
  const scene = await setScene(server, ticketFields);
  const folder = await makeFolder();
  t.after(() => removeFolder(folder));
  const client = createOfficeClient({
    url: server.url,
    officeKey: scene.officeKey,
  });
  const env = {
    FIELDJOB_URL: server.url,
    FIELDJOB_OFFICE_KEY: scene.officeKey,
  };

  async function save(name, content) {
    await writeFile(join(folder, name), content);
    return join(folder, name);
  }

  const exported = async (collection, options) =>
    text(await exportRecords(client, collection, options ?? {}));

  return {
    ...scene,
    folder,
    save,
    exported,
    fieldjob: (...args) => runCommand(args, env),
    exportedRows: async (collection, range) =>
      parse(await exported(collection, range), { bom: true, columns: true }),
    importFile: async (
      collection,
      content,
      { name = 'sheet.csv', ...options } = {},
    ) =>
      importFile(client, collection, await save(name, content), {
        encoding: 'utf-8',
        ...options,
      }),
  };
}
