import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/api/createApi';
import { loadHistory } from '../../src/store/past';
import { selectRecords, selectTicketRecords } from '../../src/store/records';
import { PASSWORD, SERVER_URL } from './fakeServer';
import { expense, idsOf, note, recordIdsOf } from './work';

// One volume of each kind, and enough notes that a move takes several transactions.
export const JOBS = 100;
const NOTES_PER_JOB = 9;
const LAST_MONTH = new Date(Date.now() - 30 * 24 * 60 * 60 * 1000).toJSON();

const pushFromElsewhere = async ({ adapter, engineer }, writes) => {
  const settings = { serverUrl: SERVER_URL, appVersion: '1.2.3', adapter };
  const { token } = await createApi(settings).login(engineer.email, PASSWORD);
  for (let from = 0; from < writes.length; from += 500) {
    const some = writes.slice(from, from + 500);
    await createApi({ ...settings, token }).push(
      { writes: some.map(write => ({ ...write, clientId: randomUUID() })) },
      0,
    );
  }
};

export const message = fields => ({
  id: randomUUID(),
  body: 'Thanks',
  ...fields,
});

/** Gives the engineer last month's jobs, each with its notes, an expense and a message. */
export const addPastWork = async server => {
  const tickets = Array.from({ length: JOBS }, () =>
    server.ticketFields({
      status: 'completed',
      scheduledStart: LAST_MONTH,
      scheduledEnd: LAST_MONTH,
    }),
  );
  const notes = tickets.map(ticket =>
    Array.from({ length: NOTES_PER_JOB }, () => note(ticket)),
  );
  await server.office.put('tickets', tickets);
  await pushFromElsewhere(server, [
    ...notes.flat(),
    ...tickets.flatMap(({ id: ticketId }) => [
      expense({ ticketId }),
      { collection: 'messages', record: message({ ticketId }) },
    ]),
  ]);
  return { tickets, notes };
};

export const sizes = (phone, selector) =>
  ['tickets', 'expenses', 'messages'].map(
    collection => phone.select(selector, collection).length,
  );

export const noteIdsOf = async (phone, { id }) => {
  await phone.dispatch(loadHistory(id));
  return idsOf(phone.select(selectTicketRecords, 'ticketNotes', id));
};

export const expectWhole = async (
  phone,
  { tickets, notes },
  counts = [JOBS, JOBS, JOBS],
) => {
  expect(sizes(phone, selectRecords)).toEqual(counts);
  for (const [index, ticket] of tickets.entries()) {
    expect(await noteIdsOf(phone, ticket)).toEqual(recordIdsOf(notes[index]));
  }
};
