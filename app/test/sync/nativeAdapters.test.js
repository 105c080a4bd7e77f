import * as fs from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import * as keychain from 'react-native-keychain';
import { connection } from '../../src/device/connection';
import { files } from '../../src/device/files';
import { secrets } from '../../src/device/secrets';

// With the library's quirks: a download resolves on any status and writes its
// body in place, a move onto a file fails, and so does deleting a missing one.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const disk = new Map();
  const need = (isMet, message) => isMet || Promise.reject(new Error(message));
  return {
    disk,
    reply: jest.fn(),
    DocumentDirectoryPath: '/documents',
    mkdir: async () => {},
    exists: async path =>
      [...disk.keys()].some(key => `${key}/`.startsWith(`${path}/`)),
    readdir: async path =>
      [...disk.keys()].map(key => key.slice(path.length + 1)),
    unlink: async path => need(disk.delete(path), 'No such file'),
    async moveFile(uri, to) {
      const from = uri.replace('file://', '');
      await need(disk.has(from) && !disk.has(to), 'Cannot move');
      disk.set(to, disk.get(from));
      disk.delete(from);
    },
    downloadFile({ toFile }) {
      disk.set(toFile, 'body');
      return { promise: require('@dr.pogodin/react-native-fs').reply() };
    },
  };
});

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDevice' },
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(),
}));

describe('files', () => {
  const download = () => files.download({ url: 'https://a.test' }, 'a/1.pdf');

  beforeEach(() => fs.disk.clear());

  test('a captured file is moved out of the cache, and found by relative path', async () => {
    fs.disk.set('/cache/my photo.jpg', 'pixels');
    await files.keep('file:///cache/my%20photo.jpg', 'a/1.jpg');
    expect(await files.list('a')).toEqual(['a/1.jpg']);
    expect(await files.formPart('a/1.jpg', 'image/jpeg')).toEqual({
      uri: 'file:///documents/a/1.jpg',
      name: '1.jpg',
      type: 'image/jpeg',
    });
    await files.remove('a/1.jpg');
    await files.remove('a/1.jpg');
    expect(await files.list('a')).toEqual([]);
  });

  test('a download replaces the old copy', async () => {
    fs.disk.set('/documents/a/1.pdf', 'old');
    fs.reply.mockResolvedValue({ statusCode: 200 });
    expect(await download()).toBe(200);
    expect([...fs.disk]).toEqual([['/documents/a/1.pdf', 'body']]);
  });

  test('a refused or broken download leaves no file', async () => {
    fs.reply.mockResolvedValue({ statusCode: 401 });
    expect(await download()).toBe(401);
    fs.reply.mockRejectedValue(new Error('Connection reset'));
    await expect(download()).rejects.toThrow('Connection reset');
    expect(fs.disk.size).toBe(0);
  });
});

test('an empty keychain reads as null, and a write that it drops is an error', async () => {
  expect(await secrets.read()).toBeNull();
  keychain.setGenericPassword.mockResolvedValue(false);
  await expect(secrets.write('token')).rejects.toThrow('keychain');
});

test('the connection is judged with no probe, and unknown counts as online', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);

  const heard = [];
  connection.watch(online => heard.push(online));
  const [[report]] = NetInfo.addEventListener.mock.calls;
  for (const isConnected of [null, false, true]) {
    report({ isConnected, isInternetReachable: false });
  }
  expect(heard).toEqual([true, false, true]);
});
