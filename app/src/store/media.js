import { put } from '../sync/tables';
import { removeMedia } from '../sync/tidy';
import { saving } from './save';
import { selectUpload } from './syncStatus';
import { selectRows } from './tables';

/** The MediaItem, while this phone has the file. */
export const selectMedia = (state, id) => selectRows(state, 'media').get(id);

/** From 0 to 1 while the file is uploading, else null. */
export const selectUploadProgress = (state, id) => {
  const upload = selectUpload(state);
  return upload?.id === id ? upload.progress : null;
};

/** pending, uploading, done, failed or discarded. Media that is not here is on the server. */
export const selectUploadState = (state, id) => {
  if (selectUploadProgress(state, id) !== null) return 'uploading';
  const { discarded, uploadState = 'done' } = selectMedia(state, id) ?? {};
  return discarded ? 'discarded' : uploadState;
};

/** Keeps a captured `{uri, mime, bytes}`. Resolves with its media id, or null. */
export const keepMedia = (file, owner) =>
  saving(({ library }) => library.keepMedia(file, owner));

/** Deletes a file that has been taken out of its draft. */
export const discardMedia = id =>
  saving(account => removeMedia(account, item => item.id === id));

export const retryUpload = id =>
  saving(async ({ replica, engine }) => {
    await replica.commit(() => {
      const { problem, ...item } = replica.row('media', id) ?? {};
      return problem
        ? [put('media', id, { ...item, uploadState: 'pending' })]
        : [];
    });
    engine.uploadNow();
  });

/** Gives up an upload that no later try would get through, and deletes its file. */
export const discardUpload = id =>
  saving(async ({ replica, files }) => {
    await replica.commit(() => {
      const item = replica.row('media', id);
      return item?.problem?.final
        ? [put('media', id, { ...item, discarded: true })]
        : [];
    });
    const { discarded, localUri } = replica.row('media', id) ?? {};
    if (discarded) await files.remove(localUri);
  });

/** Resolves with a URI to display, downloading the file if need be. May reject. */
export const loadMediaUri =
  (id, mime = 'image/jpeg') =>
  async (dispatch, getState, { account }) =>
    account.library.mediaUri(id, mime);

/** `{id, updatedAt}` of a document's offline copy, if there is one. */
export const selectDownload = (state, documentId) =>
  selectRows(state, 'downloads').get(documentId);

/** Resolves with the URI of a document's offline copy. May reject. */
export const loadDocumentUri =
  id =>
  async (dispatch, getState, { account }) =>
    account.library.documentUri(id);
