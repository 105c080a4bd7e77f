const ANDROID_VALUE_BYTES = 2_000_000;
const ANDROID_KEYS_PER_CALL = 999;

const checkLimits = (keys, values = []) => {
  if (keys.length > ANDROID_KEYS_PER_CALL) throw new Error('Too many keys');
  if (values.some(value => Buffer.byteLength(value) > ANDROID_VALUE_BYTES)) {
    throw new Error('Row too big');
  }
};

/** What a phone keeps across restarts. Set `isFull` or `isUnreadable` to break it. */
export const createDisk = () => ({
  databases: new Map(),
  files: new Map(),
  secret: null,
  isFull: false,
  isUnreadable: false,
});

export const accountDatabase = ({ disk }) =>
  [...disk.databases].find(([name]) => name.startsWith('account-'))[1];

/**
 * The storage, secrets and files adapters on a disk, with Android's limits.
 * Every call first awaits `gate(name, args)`, where a test can stall or kill it.
 */
export const diskAdapters = (disk, { gate, fetchFile }) => {
  const gated = calls =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...args) => {
          await gate(name, args);
          return call(...args);
        },
      ]),
    );
  const needSpace = () => {
    if (disk.isFull) throw new Error('The disk is full');
  };

  const open = name => {
    if (!disk.databases.has(name)) disk.databases.set(name, new Map());
    const rows = disk.databases.get(name);
    return gated({
      getAllKeys: () => [...rows.keys()].sort(),
      getMany(keys) {
        checkLimits(keys);
        if (disk.isUnreadable) throw new Error('Disk I/O error');
        return Object.fromEntries(keys.map(k => [k, rows.get(k) ?? null]));
      },
      setMany(entries) {
        checkLimits(Object.keys(entries), Object.values(entries));
        if (Object.keys(entries).length > 0) needSpace();
        // The native side stores UTF-8, which has no half of a surrogate pair.
        for (const [key, value] of Object.entries(entries)) {
          rows.set(key, Buffer.from(value).toString());
        }
      },
      removeMany(keys) {
        checkLimits(keys);
        keys.forEach(key => rows.delete(key));
      },
    });
  };

  return {
    storage: { open },
    secrets: gated({
      read: () => disk.secret,
      write: secret => (disk.secret = secret),
      clear: () => (disk.secret = null),
    }),
    files: gated({
      exists: path => disk.files.has(path),
      uri: path => `file:///documents/${path}`,
      remove: path => disk.files.delete(path),
      list: folder =>
        [...disk.files.keys()].filter(path => path.startsWith(`${folder}/`)),
      keep(uri, path) {
        needSpace();
        disk.files.set(path, disk.files.get(uri) ?? Buffer.from(uri));
        disk.files.delete(uri);
      },
      formPart: (path, type) => new Blob([disk.files.get(path)], { type }),
      async download(source, path) {
        const { status, bytes } = await fetchFile(source);
        if (status === 200) disk.files.set(path, bytes);
        return status;
      },
    }),
  };
};
