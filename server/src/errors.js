import { MEGABYTE } from '#domain/limits';

const FAULTS_IN_MESSAGE = 3;

/** A failure whose message is meant for the caller. */
export class ApiError extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const notFound = what =>
  new ApiError(404, 'not_found', `No such ${what}.`);

export const tooLarge = (what, limitBytes) =>
  new ApiError(
    413,
    'too_large',
    `${what} is limited to ${Math.round(limitBytes / MEGABYTE)} MB.`,
  );

export const unauthorised = message =>
  new ApiError(401, 'unauthorized', message);

export const justRestored = () =>
  new ApiError(
    503,
    'unavailable',
    'A backup has just been restored. Try again.',
  );

/** A problem in the shape that the domain's checks use. */
export const fault = (field, message, code = 'invalid') => ({
  code,
  field,
  message,
});

/** A 422 for problems, each of which may have the `index` of its record. */
export function invalid(problems) {
  const fields = problems.map(({ index, field, code, message }) => ({
    index,
    field,
    code,
    message,
  }));
  const named = fields
    .slice(0, FAULTS_IN_MESSAGE)
    .map(({ index, message }) =>
      index === undefined ? message : `Record ${index}: ${message}`,
    );
  const others = fields.length - named.length;
  if (others) named.push(`and ${others} more`);
  return new ApiError(422, 'invalid', named.join('; '), fields);
}

export function assertValid(problems) {
  if (problems.length) throw invalid(problems);
}

/** Throws a 422 about one field. */
export function reject(field, message, code) {
  throw invalid([fault(field, message, code)]);
}

/** Gives `{value}`, or `{problems}` if `work` found its input invalid. */
export function attempt(work) {
  try {
    return { value: work() };
  } catch (error) {
    if (!error.fields) throw error;
    return { problems: error.fields };
  }
}
