import axios from 'axios';
import { ApiError, errorFromReply } from './errors';

const TIMEOUT_MS = 30_000;
const SLOWEST_BYTES_PER_MS = 8;

const ACCESS_ENDINGS = {
  unauthorized: 'expired',
  company_inactive: 'company_inactive',
};

/** Android times the whole call, so a large body needs longer. */
export const timeoutFor = bytes =>
  TIMEOUT_MS + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);

/**
 * The one HTTP client. A call succeeds only when `expect` recognises the body,
 * whatever the status: a 409 is an answer, and a 200 may be a login page.
 */
export const createClient = ({
  serverUrl,
  token,
  appVersion,
  adapter,
  onAccessEnded,
}) => {
  const headers = {
    'X-App-Version': appVersion,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers,
    adapter,
  });

  const refusal = (status, body) => {
    const error = errorFromReply(status, body);
    const reason = ACCESS_ENDINGS[error.code];
    if (reason) onAccessEnded?.(reason);
    return error;
  };

  return {
    refusal,
    async request({ expect, ...config }) {
      const { status, data } = await http.request(config).catch(error => {
        throw new ApiError('unreachable', { message: error.message });
      });
      if (expect ? expect(data ?? {}) : status < 300) return data;
      throw refusal(status, data);
    },
    source: path => ({ url: `${serverUrl}${path}`, headers }),
  };
};
