export const PULLED_COLLECTIONS = [
  'templates',
  'tickets',
  'vehicles',
  'documents',
  'articles',
  'messages',
  'leave',
  'statusEvents',
  'submissions',
  'ticketNotes',
  'expenses',
  'journeys',
  'timeEntries',
];

/** Sent again whole when they change. Any other record is written once. */
export const isChangeable = collection =>
  ['timeEntries', 'journeys', 'leave'].includes(collection);

export const templateKey = (id, version) => `${id}@${version}`;

export const keyOf = (collection, record) => {
  if (collection === 'templates') return templateKey(record.id, record.version);
  return collection === 'messageReads' ? record.messageId : record.id;
};

export const mediaIdsOf = ({ mediaIds = [], receiptMediaId }) =>
  receiptMediaId ? [receiptMediaId] : mediaIds;
