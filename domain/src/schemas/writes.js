import { EXPENSE_CATEGORIES } from '../expenses.js';
import { JOURNEY_TYPES } from '../journeys.js';
import { LIMITS } from '../limits.js';
import { NOTE_KINDS } from '../ticketNotes.js';
import { TICKET_STATUSES } from '../ticketStatus.js';
import {
  date,
  flag,
  id,
  instant,
  integer,
  latitude,
  line,
  listOf,
  longitude,
  name,
  number,
  oneOf,
  ordinal,
  orElse,
  shape,
  text,
} from './parts.js';

const status = oneOf(TICKET_STATUSES);
const position = {
  lat: latitude,
  lng: longitude,
  accuracy: { ...number, minimum: 0 },
};

// Any answer at all. Whether it suits its field is for the template to say.
const answer = {
  type: ['string', 'number', 'boolean', 'array', 'object'],
  items: { type: 'string' },
  properties: {
    width: number,
    height: number,
    strokes: listOf(listOf(listOf(number, 4), 100000), 10000),
  },
};

export const HAZARD_SCHEMA = shape(
  { key: id, name },
  {
    likelihood: number,
    severity: number,
    controls: orElse(
      { ...text, ...listOf(text), type: ['array', 'string'] },
      [],
    ),
    residualLikelihood: number,
    residualSeverity: number,
  },
);

const point = shape(
  {
    lat: latitude,
    lng: longitude,
    t: { ...instant, type: ['number', 'string'] },
  },
  { accuracy: number },
);

// What an engineer may push. The server works out the rest of each record.
export const WRITE_SCHEMAS = {
  statusEvents: shape(
    { id, ticketId: id, from: status, to: status, at: instant },
    {
      visit: ordinal,
      ...position,
      noFixReason: oneOf(['denied', 'unavailable', 'timeout']),
    },
  ),
  submissions: shape(
    { id, templateId: id },
    {
      templateVersion: ordinal,
      ticketId: id,
      vehicleId: id,
      visit: ordinal,
      values: orElse({ type: 'object', additionalProperties: answer }, {}),
      mediaIds: listOf(id, 10000),
      hazards: listOf(HAZARD_SCHEMA),
      stopReason: text,
      state: oneOf(['submitted', 'synced']),
      submittedAt: instant,
      ...position,
    },
  ),
  ticketNotes: shape(
    { id, ticketId: id, kind: oneOf(NOTE_KINDS), at: instant },
    {
      visit: ordinal,
      ticketStatus: status,
      body: text,
      mediaIds: listOf(id),
      eventId: id,
      etaAt: instant,
      runningLate: flag,
      ...position,
    },
  ),
  expenses: shape(
    { id, category: oneOf(EXPENSE_CATEGORIES), amountPence: integer, date },
    {
      vatPence: orElse(integer, 0),
      merchant: orElse(text, ''),
      ticketId: id,
      notes: text,
      receiptMediaId: id,
      state: oneOf(['submitted', 'approved', 'rejected']),
    },
  ),
  journeys: shape(
    { id, type: oneOf(JOURNEY_TYPES), startedAt: instant },
    {
      endedAt: instant,
      ticketId: id,
      distanceMeters: { ...number, minimum: 0 },
      points: listOf(point, LIMITS.journeyPoints),
      purpose: text,
      state: orElse(oneOf(['recording', 'saved', 'submitted']), 'submitted'),
    },
  ),
  timeEntries: shape(
    { id, clockIn: instant },
    {
      clockOut: instant,
      clockInLat: latitude,
      clockInLng: longitude,
      note: text,
    },
  ),
  leave: shape(
    { id, startDate: date, endDate: date },
    {
      startHalf: orElse(flag, false),
      endHalf: orElse(flag, false),
      reason: text,
      status: oneOf(['pending', 'approved', 'declined', 'cancelled']),
    },
  ),
  messages: shape(
    { id, body: { type: 'string' } },
    { threadId: line(220), ticketId: id, sentAt: instant },
  ),
  messageReads: shape({ messageId: id }),
};

export const MEDIA_SCHEMA = shape({
  id,
  ownerType: oneOf(['form', 'expense', 'vehicle_check']),
  ownerId: id,
});
