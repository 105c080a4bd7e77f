import { FIELD_TYPES, TEMPLATE_KINDS } from '../forms/answers.js';
import { RISK_BAND_NAMES } from '../forms/risk.js';
import { LIMITS } from '../limits.js';
import { PRIORITIES, TICKET_STATUSES } from '../ticketStatus.js';
import {
  flag,
  id,
  instant,
  latitude,
  line,
  listOf,
  longitude,
  mime,
  name,
  number,
  oneOf,
  ordinal,
  orElse,
  shape,
  text,
} from './parts.js';

const email = {
  ...line(254),
  pattern: '^\\s*[^\\s@\\p{C}]+@[^\\s@\\p{C}]+\\s*$',
};
const password = { type: 'string', minLength: 1, maxLength: 1000 };
const answer = { type: ['string', 'number', 'boolean'] };

const fieldDef = shape(
  { key: id, label: name, type: oneOf(FIELD_TYPES) },
  {
    required: orElse(flag, false),
    options: listOf(name),
    maxItems: ordinal,
    section: text,
    help: text,
    min: number,
    max: number,
    showIf: shape({ key: id, is: answer }),
    stopIf: answer,
    hazards: { type: 'object', additionalProperties: listOf(name) },
  },
);

export const CREDENTIALS_SCHEMA = shape({
  email: { type: 'string', maxLength: 1000, pattern: '^[^\\u0000]*$' },
  password: { ...password, minLength: 0 },
});

// What the office may put. The server fills in the rest of each record.
export const OFFICE_SCHEMAS = {
  engineers: shape(
    { id, displayName: name, email },
    {
      password,
      authUserId: id,
      vehicleIds: orElse(listOf(id), []),
      disabled: flag,
    },
  ),
  tickets: shape(
    {
      id,
      reference: name,
      customerName: name,
      siteAddress: name,
      siteLat: latitude,
      siteLng: longitude,
      scheduledStart: instant,
      scheduledEnd: instant,
    },
    {
      assignedEngineerId: id,
      engineerEmail: email,
      description: orElse(text, ''),
      priority: orElse(oneOf(PRIORITIES), 'normal'),
      status: oneOf(TICKET_STATUSES),
      requiredTemplateIds: orElse(listOf(id, 100), []),
      contactName: name,
      contactPhone: name,
      accessNotes: text,
    },
  ),
  templates: shape(
    {
      id,
      name,
      kind: oneOf(TEMPLATE_KINDS),
      fields: listOf(fieldDef, LIMITS.templateFields),
    },
    {
      riskBands: listOf(
        shape({ band: oneOf(RISK_BAND_NAMES), min: ordinal, max: ordinal }),
      ),
    },
  ),
  vehicles: shape(
    { id, registration: name },
    {
      make: orElse(text, ''),
      model: orElse(text, ''),
      lastOdometer: orElse({ type: 'integer', minimum: 0 }, 0),
    },
  ),
  documents: shape({ id, title: name }, { folder: orElse(text, ''), mime }),
  articles: shape(
    { id, title: name, bodyMarkdown: { type: 'string', maxLength: 500000 } },
    { category: orElse(text, '') },
  ),
  messages: shape(
    { id, body: { ...name, maxLength: text.maxLength } },
    { threadId: line(220), ticketId: id, engineerId: id },
  ),
};

const handling = shape({}, { handled: flag });

// What the office may change on a record that an engineer sent.
export const REVIEW_SCHEMAS = {
  statusEvents: handling,
  submissions: handling,
  ticketNotes: handling,
  journeys: handling,
  timeEntries: handling,
  messages: handling,
  expenses: shape(
    {},
    { handled: flag, state: oneOf(['approved', 'rejected']) },
  ),
  leave: shape({}, { handled: flag, status: oneOf(['approved', 'declined']) }),
  media: handling,
};

// Files too can be flagged, but neither a phone nor the attention list shows them as records.
export const ENGINEER_COLLECTIONS = Object.keys(REVIEW_SCHEMAS).filter(
  collection => collection !== 'media',
);
