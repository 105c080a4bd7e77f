// What each route answers. These only describe: were they the routes' own
// response schemas, every reply would be parsed and written again.
import {
  all,
  flag,
  id,
  instant,
  integer,
  oneOf,
  shape,
  text,
} from '#domain/schemas/parts';
import { STORED_SCHEMAS } from '#domain/schemas/stored';
import { SYNCED_COLLECTIONS } from '../sync/pull.js';

const named = name => ({ $ref: `#/components/schemas/${name}` });

const json = (description, always, sometimes) => ({
  description,
  ...shape(always, sometimes),
});

const bytes = type => ({
  description: 'The file',
  content: { [type]: { schema: { type: 'string', format: 'binary' } } },
});

const eachSynced = schemaOf =>
  Object.fromEntries(SYNCED_COLLECTIONS.map(name => [name, schemaOf(name)]));

const fault = shape(
  { field: text, code: id, message: text },
  { index: integer },
);
const error = shape({ code: id, message: text }, { fields: all(fault) });

// JSON even on a route that `produces` something else.
export const ERROR = {
  description: 'An error whose message names the cause',
  content: { 'application/json': { schema: shape({ error }) } },
};

const DONE = json('Done', { ok: flag });
const PAGE = { nextSince: instant, more: flag };
const SIGNED_IN = { engineer: named('engineers'), company: named('company') };

const RECORD = {
  description: 'A record of the collection',
  anyOf: Object.keys(STORED_SCHEMAS).map(named),
};

const PULLED = json('One page of changes', {
  ...PAGE,
  ...SIGNED_IN,
  epoch: id,
  serverTime: instant,
  removed: shape(
    {},
    eachSynced(() => all(id)),
  ),
  ...eachSynced(name => all(named(name))),
});

const PUSHED = json("Each write's outcome, in order", {
  results: all(
    shape(
      {
        clientId: id,
        outcome: oneOf(['applied', 'conflict', 'refused', 'deferred']),
      },
      { code: id, field: text, message: text, ticket: named('tickets') },
    ),
  ),
  epoch: id,
  serverTime: instant,
  clockSkewMs: integer,
});

const PUT = json('What became of each record', {
  added: integer,
  changed: integer,
  unchanged: integer,
  dryRun: flag,
  results: all(
    shape(
      { id, outcome: oneOf(['added', 'changed', 'unchanged']) },
      { kept: all(id) },
    ),
  ),
});

export const REPLIES = {
  'GET /health': { 200: json('All is well', { ok: flag, demo: flag }) },
  'GET /demo': { 200: json('A sign-in', { email: text, password: text }) },
  'GET /openapi.json': { 200: json('This description', {}) },
  'POST /auth/login': {
    200: json('The token is null if the company is not active', {
      token: { type: ['string', 'null'] },
      ...SIGNED_IN,
    }),
  },
  'POST /auth/logout': { 200: DONE },
  'GET /sync': { 200: PULLED },
  'POST /sync/push': { 200: PUSHED, 409: PUSHED },
  'POST /media': { 200: json('The file is on disk', { remotePath: text }) },
  'GET /media/:id/file': { 200: bytes('*/*') },
  'GET /documents/:id/file': { 200: bytes('*/*') },
  'GET /push': { 101: { description: 'The socket is open', type: 'null' } },
  'POST /push/register': { 200: DONE },
  'GET /office/company': {
    200: { description: 'The company', ...named('company') },
  },
  'GET /office/:collection': {
    200: json('One page of records', { ...PAGE, items: all(RECORD) }),
  },
  'PUT /office/:collection': { 200: PUT },
  'GET /office/:collection/:id': { 200: RECORD },
  'PATCH /office/:collection/:id': { 200: RECORD },
  'DELETE /office/:collection/:id': { 200: DONE },
  'DELETE /office/engineers/:id/sessions': {
    200: json('How many sessions ended', { ended: integer }),
  },
  'PUT /office/documents/:id/file': {
    200: { description: 'The document', ...named('documents') },
  },
  'GET /office/documents/:id/file': { 200: bytes('*/*') },
  'GET /office/media/:id/file': { 200: bytes('*/*') },
  'GET /office/tickets/:id/report.pdf': { 200: bytes('application/pdf') },
};
