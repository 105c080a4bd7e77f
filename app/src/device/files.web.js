import { storage } from './storage';

const blobs = storage.open('fieldjob-files');
const objectUrls = new Map();

/** The app's own files, by relative path. */
export const files = {
  exists: async path => (await blobs.getItem(path)) !== null,

  async uri(path) {
    const blob = await blobs.getItem(path);
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },

  async remove(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
    await blobs.removeMany([path]);
  },

  async keep(temporaryUri, path) {
    const response = await fetch(temporaryUri);
    await blobs.setMany({ [path]: await response.blob() });
  },

  async list(folder) {
    const paths = await blobs.getAllKeys();
    return paths.filter(path => path.startsWith(`${folder}/`));
  },

  formPart: async (path, mime) =>
    new File([await blobs.getItem(path)], path.split('/').pop(), {
      type: mime,
    }),

  async download({ url, headers }, path) {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (response.ok) await blobs.setMany({ [path]: await response.blob() });
    return response.status;
  },
};
