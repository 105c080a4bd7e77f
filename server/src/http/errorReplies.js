import { ApiError, fault, invalid, tooLarge } from '../errors.js';

// A full or failing disk, or a database that is out of reach, on either store.
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(NOSPC|DQUOT|FBIG|IO|ROFS|CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|(08|53|57|58)\w{3}$|55000|25006)/;
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout exceeded/;

const isOutage = ({ code, message, syscall }) =>
  syscall === 'connect' ||
  OUTAGE_CODE.test(code) ||
  OUTAGE_MESSAGE.test(message);

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge('The JSON body', request.routeOptions.bodyLimit);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return invalid([fault('body', 'The body is not valid JSON')]);
  }
  if (error.statusCode < 500 || request.raw.readableAborted) {
    const status = [403, 404, 413].includes(error.statusCode)
      ? error.statusCode
      : 422;
    return new ApiError(status, 'invalid', error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return isOutage(error)
    ? new ApiError(
        503,
        'unavailable',
        'The server cannot use its database or disk just now. Try again shortly.',
      )
    : new ApiError(
        500,
        'internal',
        `The server failed. Its log has the cause, under ${request.id}.`,
      );
}

export function replyWithError(error, request, reply) {
  const { statusCode, code, message, fields } = toApiError(error, request);
  // Closing on a client that is still sending would lose it this reply, so the
  // rest of its body is read and thrown away.
  request.raw.unpipe().resume();
  reply
    .removeHeader('connection')
    .removeHeader('content-length')
    .code(statusCode)
    .type('application/json')
    .send({ error: { code, message, fields } });
}

export function replyNotFound(request) {
  const [path] = request.url.split('?');
  throw new ApiError(
    404,
    'not_found',
    `There is no ${request.method} ${path}.`,
  );
}
