import { randomUUID } from 'node:crypto';
import { keepMedia } from '../../src/store/media';
import { save } from '../../src/store/save';

// Valid writes for `save`, to test sync without going through any feature.

const now = () => new Date().toISOString();
const write = (collection, record) => ({
  collection,
  record: { id: randomUUID(), ...record },
});
const onVisit = ticket => ({ ticketId: ticket.id, visit: ticket.visit });

const SIGNATURE = {
  width: 300,
  height: 120,
  strokes: [Array.from({ length: 12 }, (_, i) => [i * 20, 40 + (i % 2) * 30])],
};

export const step = (ticket, from, to) =>
  write('statusEvents', { ...onVisit(ticket), from, to, at: now() });

export const startTravel = ticket => step(ticket, 'assigned', 'travelling');
export const arrive = ticket => step(ticket, 'travelling', 'on_site');
export const startWork = ticket => step(ticket, 'on_site', 'in_progress');
export const complete = ticket => step(ticket, 'in_progress', 'completed');

export const note = (ticket, fields) =>
  write('ticketNotes', {
    ...onVisit(ticket),
    kind: 'note',
    body: 'Isolated the boiler.',
    at: now(),
    ...fields,
  });

export const form = (ticket, templateId, values, fields) =>
  write('submissions', {
    ...onVisit(ticket),
    templateId,
    templateVersion: 1,
    values,
    mediaIds: values.photos ?? [],
    submittedAt: now(),
    ...fields,
  });

export const signOff = (ticket, values, fields) =>
  form(
    ticket,
    'sign-off',
    { customerName: 'Mrs Okafor', signature: SIGNATURE, ...values },
    fields,
  );

export const expense = fields =>
  write('expenses', {
    category: 'parking',
    amountPence: 450,
    vatPence: 0,
    date: '2024-05-01',
    merchant: 'City Parking',
    state: 'submitted',
    ...fields,
  });

export const timeEntry = fields =>
  write('timeEntries', { clockIn: now(), ...fields });

export const journey = fields =>
  write('journeys', {
    type: 'work',
    startedAt: now(),
    endedAt: now(),
    distanceMeters: 0,
    state: 'submitted',
    ...fields,
  });

export const routeOf = (count, first = 0) =>
  Array.from({ length: count }, (_, index) => ({
    lat: 53 + (first + index) / 100_000,
    lng: -1.5,
    t: 1_700_000_000_000 + (first + index) * 1000,
  }));

export const keepPhoto = (phone, ownerId, ownerType = 'form') =>
  phone.dispatch(keepMedia(phone.capture(), { ownerType, ownerId }));

/** A sign-off whose photos are already kept on the phone. */
export const signOffWithPhotos = async (phone, ticket, count) => {
  const id = randomUUID();
  const photos = [];
  while (photos.length < count) photos.push(await keepPhoto(phone, id));
  return signOff(ticket, { photos }, { id });
};

/** Dispatches a thunk, and waits for whatever sync follows. */
export const act = async (phone, thunk) => {
  const result = await phone.dispatch(thunk);
  await phone.settle();
  return result;
};

export const submit = (phone, ...writes) => act(phone, save({ writes }));

/** A new ticket, once it has reached the phone. */
export const receiveTicket = async ({ server, phone }, fields) => {
  const ticket = await server.addTicket(fields);
  await phone.sync();
  return ticket;
};

export const officeChanges = async ({ server, phone }, ticket, fields) => {
  await server.office.patch('tickets', ticket.id, fields);
  await phone.sync();
};

/** In the order that the server took them. */
export const officeList = async (server, collection) =>
  (await server.office.list(collection)).sort(
    (a, b) => a.sequence - b.sequence,
  );

export const idsOf = records => records.map(record => record.id);
export const recordIdsOf = writes => writes.map(({ record }) => record.id);
