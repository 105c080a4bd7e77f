import { RULE_MESSAGES } from '@fieldjob/domain/problems';

/** A failed call. `status` is missing when no answer came. */
export class ApiError extends Error {
  constructor(code, { status, message = code } = {}) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** An answer that is not our server's, such as a Wi-Fi login page. */
const NOT_A_SERVER = 'not_a_server';

const CODES_BY_STATUS = {
  401: 'unauthorized',
  413: 'too_large',
  429: 'too_many_attempts',
};

export const errorFromReply = (status, body) => {
  const code =
    CODES_BY_STATUS[status] ??
    (status >= 500 ? 'server_error' : (body?.error?.code ?? NOT_A_SERVER));
  // A proxy's 413 has no words of its own.
  const message = body?.error?.message ?? RULE_MESSAGES[code];
  return new ApiError(code, { status, message });
};

/** True when sending the very same request again cannot succeed. */
export const isFinal = ({ code, status }) =>
  code === 'too_large' ||
  (code !== NOT_A_SERVER && [400, 404, 415, 422].includes(status));
