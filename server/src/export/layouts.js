import { HOUR_MS } from '#domain/dates';
import { toMiles } from '#domain/geo';
import { toPounds } from '#domain/money';
import { entryDurationMs, isOpenEntry } from '#domain/timeEntries';
import { ukClock, ukDay } from '../ukTime.js';
import { describeAnswers, describeHazards } from './answers.js';

// A column is `(record, names) => cell`. `names` holds what other collections know of the record.
const plain = (...fields) =>
  Object.fromEntries(fields.map(field => [field, record => record[field]]));

const times = (...fields) =>
  Object.fromEntries(
    fields.map(field => [
      field,
      record => record[field] && ukClock(record[field]),
    ]),
  );

// A time that can be imported again must lose nothing on the way.
const exactTime = field => record =>
  record[field].endsWith('.000Z') ? ukClock(record[field]) : record[field];

const engineer = (field = 'engineerId') => ({
  engineerName: (record, { engineers }) =>
    engineers.get(record[field])?.displayName,
  engineerEmail: (record, { engineers }) => engineers.get(record[field])?.email,
});

const ticket = {
  ...plain('ticketId'),
  ticketReference: (record, { references }) => references.get(record.ticketId),
};

const sentByEngineer = columns => ({
  ...plain('id'),
  ...engineer(),
  ...columns,
  ...plain('flags'),
  ...times('receivedAt'),
});

const atTime = field => ({
  dateField: field,
  daysOf: record => [ukDay(record[field])],
});

/** For each collection: the field that dates a record, the first and last day that it covers, and its CSV columns. */
export const EXPORTS = {
  tickets: {
    ...atTime('scheduledStart'),
    columns: {
      ...plain(
        'id',
        'reference',
        'status',
        'visit',
        'priority',
        'customerName',
        'siteAddress',
        'siteLat',
        'siteLng',
      ),
      ...plain('contactName', 'contactPhone', 'accessNotes', 'description'),
      scheduledStart: exactTime('scheduledStart'),
      scheduledEnd: exactTime('scheduledEnd'),
      ...engineer('assignedEngineerId'),
      ...plain('requiredTemplateIds'),
      ...times('updatedAt'),
    },
  },
  engineers: {
    ...atTime('updatedAt'),
    columns: plain('id', 'displayName', 'email', 'vehicleIds', 'disabled'),
  },
  vehicles: {
    ...atTime('updatedAt'),
    columns: plain('id', 'registration', 'make', 'model', 'lastOdometer'),
  },
  templates: {
    ...atTime('updatedAt'),
    columns: {
      ...plain('id', 'name', 'kind', 'version'),
      ...times('updatedAt'),
    },
  },
  documents: {
    ...atTime('updatedAt'),
    columns: {
      ...plain('id', 'title', 'folder', 'mime', 'bytes'),
      ...times('updatedAt'),
    },
  },
  articles: {
    ...atTime('updatedAt'),
    columns: {
      ...plain('id', 'title', 'category', 'bodyMarkdown'),
      ...times('updatedAt'),
    },
  },
  messages: {
    ...atTime('sentAt'),
    columns: {
      ...plain('id', 'threadId'),
      ...ticket,
      ...times('sentAt'),
      ...plain('senderRole'),
      ...engineer('senderId'),
      ...plain('body', 'readBy'),
    },
  },
  statusEvents: {
    ...atTime('at'),
    columns: sentByEngineer({
      ...ticket,
      ...plain('visit', 'from', 'to'),
      ...times('at'),
      ...plain(
        'lat',
        'lng',
        'accuracy',
        'noFixReason',
        'distanceFromSiteMeters',
        'applied',
      ),
    }),
  },
  ticketNotes: {
    ...atTime('at'),
    columns: sentByEngineer({
      ...ticket,
      ...plain('visit', 'kind', 'body'),
      ...times('at', 'etaAt'),
      ...plain('lat', 'lng', 'mediaIds'),
    }),
  },
  submissions: {
    ...atTime('submittedAt'),
    columns: sentByEngineer({
      ...ticket,
      ...plain('visit', 'vehicleId', 'templateId', 'templateVersion', 'kind'),
      ...times('submittedAt'),
      ...plain('outcome', 'stopReason'),
      answers: (record, { templateOf }) =>
        describeAnswers(templateOf(record), record),
      hazards: describeHazards,
      ...plain('lat', 'lng', 'mediaIds'),
    }),
  },
  expenses: {
    dateField: 'date',
    daysOf: expense => [expense.date],
    columns: sentByEngineer({
      ...plain('date', 'category', 'merchant'),
      amountPounds: expense => toPounds(expense.amountPence),
      vatPounds: expense => toPounds(expense.vatPence ?? 0),
      ...plain('state', 'notes', 'receiptMediaId'),
      ...ticket,
    }),
  },
  journeys: {
    ...atTime('startedAt'),
    columns: sentByEngineer({
      ...times('startedAt', 'endedAt'),
      ...plain('type'),
      miles: journey => toMiles(journey.distanceMeters),
      ...plain('purpose', 'state'),
      ...ticket,
    }),
  },
  timeEntries: {
    ...atTime('clockIn'),
    columns: sentByEngineer({
      ...times('clockIn', 'clockOut'),
      hours: entry =>
        isOpenEntry(entry)
          ? undefined
          : (entryDurationMs(entry) / HOUR_MS).toFixed(2),
      ...plain('note', 'clockInLat', 'clockInLng'),
    }),
  },
  leave: {
    dateField: 'startDate',
    daysOf: request => [request.startDate, request.endDate],
    columns: sentByEngineer({
      ...plain(
        'startDate',
        'endDate',
        'startHalf',
        'endHalf',
        'days',
        'reason',
        'status',
      ),
      ...times('decidedAt'),
    }),
  },
  media: {
    ...atTime('updatedAt'),
    columns: sentByEngineer(
      plain('ownerType', 'ownerId', 'mime', 'bytes', 'sha256'),
    ),
  },
};
