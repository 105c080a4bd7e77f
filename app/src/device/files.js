import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

// iOS moves the app's folder on an update, so callers keep relative paths.
const absolute = path => `${DocumentDirectoryPath}/${path}`;
const uriOf = path => `file://${absolute(path)}`;

const makeFolderFor = path =>
  mkdir(absolute(path.slice(0, path.lastIndexOf('/'))), {
    NSURLIsExcludedFromBackupKey: true,
  });

const remove = async path => {
  if (await exists(absolute(path))) await unlink(absolute(path));
};

/** The app's own files, by relative path. */
export const files = {
  exists: path => exists(absolute(path)),
  uri: async path => uriOf(path),
  remove,

  /** Moves a camera's or picker's temporary file to where it is not purged. */
  async keep(temporaryUri, path) {
    await makeFolderFor(path);
    await moveFile(decodeURI(temporaryUri), absolute(path));
  },

  async list(folder) {
    if (!(await exists(absolute(folder)))) return [];
    const names = await readdir(absolute(folder));
    return names.map(name => `${folder}/${name}`);
  },

  /** The file as a value for `FormData.append`. */
  formPart: async (path, mime) => ({
    uri: uriOf(path),
    name: path.split('/').pop(),
    type: mime,
  }),

  /** Resolves with the HTTP status. The file appears only once it is whole. */
  async download({ url, headers }, path) {
    const partial = `${path}.part`;
    await makeFolderFor(path);
    try {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: absolute(partial),
        headers,
        cacheable: false,
      }).promise;
      if (statusCode === 200) {
        await remove(path);
        await moveFile(absolute(partial), absolute(path));
      }
      return statusCode;
    } finally {
      await remove(partial);
    }
  },
};
