import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'fieldjob.session';

// Readable behind the lock screen, where sync carries on; never in a backup.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** Holds one secret string. */
export const secrets = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    const saved = await setGenericPassword(service, secret, {
      service,
      accessible,
    });
    if (!saved) throw new Error('The keychain did not keep the session.');
  },
  clear: () => resetGenericPassword({ service }),
};
