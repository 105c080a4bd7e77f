import { ApiError, isFinal } from '../api/errors';
import { mediaIdsOf } from './collections';
import { isUnsent, writesOf } from './outbox';
import { put, rowsOf } from './tables';

export const mediaOf = (tables, writes) =>
  writes
    .flatMap(({ record }) => mediaIdsOf(record))
    .map(id => rowsOf(tables, 'media').get(id))
    .filter(Boolean);

export const isUploaded = item => item.uploadState === 'done';
export const isAwaited = item => !isUploaded(item) && !item.discarded;

// Records go ahead of files, and small files ahead of large ones.
const nextDue = (tables, tried) =>
  mediaOf(
    tables,
    writesOf(tables).filter(write => !isUnsent(write)),
  )
    .filter(item => !isUploaded(item) && !item.problem?.final)
    .filter(item => !tried.has(item.id))
    .sort((a, b) => a.bytes - b.bytes)[0];

/** The job that uploads, one at a time, each file whose owner has been sent. */
export const createUploader = ({ replica, api, files, report, mayUpload }) => {
  const send = async item => {
    if (!(await files.exists(item.localUri))) {
      throw new ApiError('file_missing');
    }
    const show = progress => report({ upload: { id: item.id, progress } });
    show(0);
    return api.uploadMedia(item, show);
  };

  const mark = ({ problem, ...item }, outcome) =>
    replica.commit(() => [put('media', item.id, { ...item, ...outcome })]);

  // Resolves with the error, if it is one that a later try may get past.
  const upload = async item => {
    try {
      const { remotePath } = await send(item);
      await mark(item, { uploadState: 'done', remotePath });
    } catch (error) {
      const { code = 'storage', message } = error;
      const final = code === 'file_missing' || isFinal(error);
      const problem = { code, message, final };
      await mark(item, { uploadState: 'failed', problem });
      if (!final) return error;
    } finally {
      report({ upload: null });
    }
  };

  return async () => {
    const tried = new Set();
    let setback;
    while (mayUpload()) {
      const item = nextDue(replica.tables(), tried);
      if (!item) break;
      tried.add(item.id);
      setback = (await upload(item)) ?? setback;
      // One file's fault must not hold up the rest; a dead link would fail all.
      if (setback && setback.code !== 'server_error') break;
    }
    if (setback) throw setback;
  };
};
