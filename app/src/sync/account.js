import { createArchive } from './archive';
import { createEngine } from './engine';
import { createLibrary } from './library';
import { openReplica } from './replica';
import { recover } from './tidy';

/**
 * Opens what one engineer has on this phone: a database and a folder of files
 * that nobody else's session ever opens.
 */
export const openAccount = async ({ session, folder, device, listeners }) => {
  const { serverUrl, token } = session;
  const { onChange, onAccessEnded, ...engineListeners } = listeners;
  const replica = await openReplica(device.storage.open(folder), onChange);
  const context = {
    ...device,
    ...engineListeners,
    replica,
    folder,
    token,
    api: device.createApi({ serverUrl, token, onAccessEnded }),
    pushChannel: device.createPushChannel({ serverUrl }),
  };
  // A full disk must not keep the engineer from reading their tickets.
  await recover(context).catch(() => {});
  const library = createLibrary(context);
  const archive = createArchive(context);
  const engine = createEngine({ ...context, library, archive });
  return { replica, library, archive, engine, api: context.api };
};
