import { i18n } from './i18n';

/** A code that only a newer server knows falls back on the server's words. */
export const problemText = ({ code, params, message }) =>
  i18n.exists(code, { ns: 'rules', ...params })
    ? i18n.t(code, { ns: 'rules', ...params })
    : message;

/** The first problem of each field, as `{field: text}`. */
export const problemsByField = problems =>
  Object.fromEntries(
    [...problems]
      .reverse()
      .map(problem => [problem.field, problemText(problem)]),
  );
