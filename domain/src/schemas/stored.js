// Records as the server gives them: what was sent, with what it worked out.
import { FLAGS } from '../flags.js';
import { TEMPLATE_KINDS } from '../forms/answers.js';
import { OFFICE_SCHEMAS } from './office.js';
import {
  all,
  flag,
  id,
  instant,
  integer,
  line,
  listOf,
  mime,
  name,
  number,
  oneOf,
  ordinal,
  shape,
  text,
} from './parts.js';
import { HAZARD_SCHEMA, MEDIA_SCHEMA, WRITE_SCHEMAS } from './writes.js';

const without = (schema, field) => {
  const { [field]: dropped, ...properties } = schema.properties;
  return { ...schema, properties };
};

const extend = (schema, always, sometimes) => ({
  type: 'object',
  required: [...new Set([...schema.required, ...Object.keys(always)])],
  properties: { ...schema.properties, ...always, ...sometimes },
});

const stamped = (schema, always, sometimes) =>
  extend(schema, { ...always, companyId: id, updatedAt: instant }, sometimes);

const RECEIVED = {
  engineerId: id,
  engineerName: name,
  sequence: ordinal,
  receivedAt: instant,
  flags: all(oneOf(FLAGS)),
};
const PUSHED = { ...RECEIVED, clientId: id, clockSkewMs: integer };

const pushed = (collection, always, sometimes) =>
  stamped(
    WRITE_SCHEMAS[collection],
    { ...PUSHED, ...always },
    { handled: flag, ...sometimes },
  );

const FILE = { bytes: ordinal, sha256: line(64) };

const hazards = all(extend(HAZARD_SCHEMA, { controls: listOf(text) }));

const officeChange = shape(
  {
    at: instant,
    sequence: ordinal,
    visit: ordinal,
    kind: oneOf(['changed', 'cancelled', 'reassigned', 'reissued']),
  },
  { fields: all(id), earlierTemplateIds: all(id) },
);

const pastVisit = shape({
  ticketId: id,
  reference: name,
  visit: ordinal,
  finishedAt: instant,
  ending: oneOf(['completed', 'cancelled', 'reissued', 'reassigned']),
  engineerName: name,
  description: text,
  notes: all(shape({ kind: id, body: text, at: instant })),
  hazards,
  stops: all(shape({ at: instant, reason: { type: 'string' } })),
});

export const COMPANY_SCHEMA = shape({
  id,
  name,
  status: oneOf(['active', 'suspended']),
  distanceUnit: oneOf(['miles']),
});

export const STORED_SCHEMAS = {
  engineers: stamped(without(OFFICE_SCHEMAS.engineers, 'password'), {
    pushTokens: all(line(4096)),
  }),
  tickets: stamped(
    without(OFFICE_SCHEMAS.tickets, 'engineerEmail'),
    {
      assignedEngineerId: id,
      status: OFFICE_SCHEMAS.tickets.properties.status,
      visit: ordinal,
      officeChanges: all(officeChange),
    },
    { closedAt: instant, siteHistory: all(pastVisit) },
  ),
  templates: stamped(OFFICE_SCHEMAS.templates, { version: ordinal }),
  vehicles: stamped(OFFICE_SCHEMAS.vehicles),
  documents: stamped(
    OFFICE_SCHEMAS.documents,
    { mime, storagePath: text },
    FILE,
  ),
  articles: stamped(OFFICE_SCHEMAS.articles),
  messages: stamped(
    OFFICE_SCHEMAS.messages,
    {
      threadId: line(220),
      senderId: id,
      senderRole: oneOf(['office', 'engineer']),
      sentAt: instant,
      sequence: ordinal,
      readBy: all(id),
    },
    { ...PUSHED, handled: flag },
  ),
  statusEvents: pushed(
    'statusEvents',
    { visit: ordinal, applied: flag },
    { distanceFromSiteMeters: number },
  ),
  submissions: pushed(
    'submissions',
    {
      templateVersion: ordinal,
      kind: oneOf(TEMPLATE_KINDS),
      state: oneOf(['synced']),
      submittedAt: instant,
    },
    { outcome: oneOf(['go', 'stop']), stopCauses: all(text), hazards },
  ),
  ticketNotes: pushed(
    'ticketNotes',
    { visit: ordinal },
    { distanceFromSiteMeters: number },
  ),
  expenses: pushed('expenses', {}, { decidedAt: instant }),
  journeys: pushed('journeys', { distanceMeters: integer }),
  timeEntries: pushed('timeEntries'),
  leave: pushed('leave', { days: number }, { decidedAt: instant }),
  media: stamped(
    MEDIA_SCHEMA,
    {
      ...RECEIVED,
      ...FILE,
      mime,
      remotePath: text,
      uploadState: oneOf(['done']),
    },
    { handled: flag },
  ),
};
