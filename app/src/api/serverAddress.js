import { ApiError } from './errors';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** What was typed, as a base URL. Plain http is for this device alone. */
export const parseServerAddress = typed => {
  const match = ADDRESS.exec(typed.trim());
  if (!match) throw new ApiError('invalid_address');

  const [, typedScheme, typedHost, port = '', path = ''] = match;
  const host = typedHost.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback) throw new ApiError('insecure_address');

  return `${scheme}://${host}${port}${path.replace(/\/+$/, '')}`;
};
