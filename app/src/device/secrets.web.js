import { storage } from './storage';

const vault = storage.open('fieldjob-secrets');
const ENTRY = 'session';
const CIPHER = 'AES-GCM';

/** Holds one secret string, encrypted under a key that no script can export. */
export const secrets = {
  async read() {
    const sealed = await vault.getItem(ENTRY);
    if (!sealed) return null;
    const { key, iv, data } = sealed;
    const plain = await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data);
    return new TextDecoder().decode(plain);
  },
  async write(secret) {
    const key = await crypto.subtle.generateKey(
      { name: CIPHER, length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(secret);
    const data = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plain);
    await vault.setMany({ [ENTRY]: { key, iv, data } });
  },
  clear: () => vault.removeMany([ENTRY]),
};
