import { timeoutFor } from './client';

const PAGE_BYTES = 1_000_000;

export const syncApi = ({ request }) => ({
  pull: since =>
    request({
      url: '/sync',
      params: { since },
      timeout: timeoutFor(PAGE_BYTES),
      expect: body => 'epoch' in Object(body),
    }),

  push: (body, bytes) =>
    request({
      method: 'POST',
      url: '/sync/push',
      data: body,
      timeout: timeoutFor(bytes),
      expect: ({ results }) => Array.isArray(results),
    }),
});
