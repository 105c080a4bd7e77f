import { put, rowsOf, valuesOf } from './tables';

// Players and viewers tell a file's type from its name.
const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'text/plain': 'txt',
  'application/msword': 'doc',
  'application/vnd.ms-excel': 'xls',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'docx',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'xlsx',
};

const safeName = text => text.replace(/[^\w-]/g, '_');

const extensionOf = mime => {
  const [type] = mime.split(';');
  return EXTENSIONS[type] ?? safeName(type.split('/').pop());
};

/** One engineer's files: captured media, and copies of what the server holds. */
export const createLibrary = ({ replica, api, files, folder, newId }) => {
  const downloads = new Map();

  const pathFor = (name, mime) =>
    `${folder}/${safeName(name)}.${extensionOf(mime)}`;

  const shared = (key, download) => {
    if (!downloads.has(key)) {
      downloads.set(
        key,
        download().finally(() => downloads.delete(key)),
      );
    }
    return downloads.get(key);
  };

  const copyOf = id => replica.row('downloads', id);

  const fetchDocument = ({ id, mime, updatedAt }) =>
    shared(`documents/${id}`, async () => {
      const path = pathFor(newId(), mime);
      await api.downloadDocument(id, path);
      await replica.commit(() => [
        put('downloads', id, { id, path, updatedAt }),
      ]);
    });

  return {
    async keepMedia({ uri, mime, bytes }, { ownerType, ownerId }) {
      const id = newId();
      const localUri = pathFor(id, mime);
      await files.keep(uri, localUri);
      const item = { id, ownerType, ownerId, localUri, mime, bytes };
      await replica.commit(() => [
        put('media', id, { ...item, uploadState: 'pending' }),
      ]);
      return id;
    },

    mediaUri: (id, mime) =>
      shared(`media/${id}`, async () => {
        const path = replica.row('media', id)?.localUri ?? pathFor(id, mime);
        if (!(await files.exists(path))) await api.downloadMedia(id, path);
        return files.uri(path);
      }),

    /** The newest copy to be had: an older one, when offline. */
    async documentUri(id) {
      const document = replica.row('documents', id);
      const hasCopy = copyOf(id) && (await files.exists(copyOf(id).path));
      if (!hasCopy) {
        await fetchDocument(document);
      } else if (copyOf(id).updatedAt !== document.updatedAt) {
        await fetchDocument(document).catch(() => {});
      }
      return files.uri(copyOf(id).path);
    },

    /** Downloads again each kept document that the office has changed. */
    async refreshDocuments() {
      const tables = replica.tables();
      for (const { id, updatedAt } of valuesOf(tables, 'downloads')) {
        const document = rowsOf(tables, 'documents').get(id);
        if (document && document.updatedAt !== updatedAt) {
          await fetchDocument(document);
        }
      }
    },
  };
};
