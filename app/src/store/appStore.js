import { createApi } from '../api/createApi';
import { createSocketPushChannel } from '../api/socketPushChannel';
import { announce } from '../device/announce';
import { appState } from '../device/appState';
import { appVersion } from '../device/appVersion';
import { clock } from '../device/clock';
import { connection } from '../device/connection';
import { files } from '../device/files';
import * as foregroundService from '../device/foregroundService';
import { newId } from '../device/ids';
import * as location from '../device/location';
import * as notifications from '../device/notifications';
import * as permissions from '../device/permissions';
import { secrets } from '../device/secrets';
import { singleTab } from '../device/singleTab';
import { storage } from '../device/storage';
import { createAppStore } from './createAppStore';
import { reducers, services } from './features';

/** The store on the real device and network. */
export const store = createAppStore({
  announce,
  appState,
  clock,
  connection,
  files,
  foregroundService,
  location,
  newId,
  notifications,
  permissions,
  secrets,
  singleTab,
  storage,
  createApi: settings => createApi({ ...settings, appVersion, files }),
  createPushChannel: settings =>
    createSocketPushChannel({ ...settings, clock }),
  reducers,
  services,
});
