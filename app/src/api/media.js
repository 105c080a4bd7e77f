import { timeoutFor } from './client';
import { ApiError } from './errors';

export const mediaApi = ({ request, refusal, source }, files) => {
  const downloadFrom = collection => async (id, path) => {
    const from = source(`/${collection}/${encodeURIComponent(id)}/file`);
    const status = await files.download(from, path).catch(error => {
      throw new ApiError('unreachable', { message: error.message });
    });
    if (status === 404) throw new ApiError('not_found', { status });
    if (status !== 200) throw refusal(status);
  };

  return {
    async uploadMedia(item, onProgress) {
      const form = new FormData();
      form.append('id', item.id);
      form.append('ownerType', item.ownerType);
      form.append('ownerId', item.ownerId);
      form.append('file', await files.formPart(item.localUri, item.mime));
      return request({
        method: 'POST',
        url: '/media',
        data: form,
        timeout: timeoutFor(item.bytes),
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        expect: body => body.remotePath,
      });
    },
    downloadMedia: downloadFrom('media'),
    downloadDocument: downloadFrom('documents'),
  };
};
