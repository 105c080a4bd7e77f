import { i18n } from './i18n';

/** A refusal has no `params`, and comes in the server's own words. */
export const problemText = ({ code, params, message }) =>
  params ? i18n.t(code, { ns: 'rules', ...params }) : message;

/** The first problem of each field, as `{field: text}`. */
export const problemsByField = problems =>
  Object.fromEntries(
    [...problems]
      .reverse()
      .map(problem => [problem.field, problemText(problem)]),
  );
