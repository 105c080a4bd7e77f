// Spelt out, because loading the schemas that define them would slow the start of every command.

export const FROM_OFFICE = [
  'engineers',
  'tickets',
  'templates',
  'vehicles',
  'documents',
  'articles',
  'messages',
];

export const FROM_ENGINEERS = [
  'statusEvents',
  'submissions',
  'ticketNotes',
  'journeys',
  'timeEntries',
  'messages',
  'expenses',
  'leave',
];

export const EXPORTABLE = [
  ...new Set([...FROM_OFFICE, ...FROM_ENGINEERS, 'media']),
];
