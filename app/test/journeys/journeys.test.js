import { DAY_MS } from '@fieldjob/domain/dates';
import {
  selectJourney,
  selectJourneyMonths,
  selectTicketJourneys,
} from '../../src/store/journeys/selectors';
import {
  editJourney,
  loadRoute,
  stopJourney,
  submitJourney,
} from '../../src/store/journeys/thunks';
import { drive, reach, setOff } from '../support/driving';
import { withPhone } from '../support/withPhone';
import { idsOf, receiveTicket } from '../support/work';

const world = withPhone();

const makeJourney = async (details, meters) => {
  const { phone } = world;
  const id = await setOff(phone, details);
  await reach(phone, 90000);
  await drive(phone, 0, meters);
  await phone.dispatch(stopJourney());
  return id;
};

const submit = async id => {
  await world.phone.dispatch(submitJourney(id));
  await world.phone.settle();
};

test('a work journey is edited, then goes once with its cleaned route and is read-only', async () => {
  const { phone, server } = world;
  const ticket = await receiveTicket(world);
  const id = await makeJourney({ type: 'work' }, 500);
  await phone.dispatch(
    editJourney(id, { ticketId: ticket.id, purpose: 'Parts' }),
  );
  expect(await server.office.list('journeys')).toEqual([]);

  await Promise.all([submit(id), submit(id)]);
  await phone.dispatch(editJourney(id, { purpose: 'Changed' }));
  const sent = { state: 'submitted', purpose: 'Parts', distanceMeters: 500 };
  expect(await server.office.list('journeys')).toMatchObject([sent]);
  expect((await server.office.get('journeys', id)).points).toHaveLength(6);
  expect(phone.select(selectJourney, id)).toMatchObject(sent);
  expect(idsOf(phone.select(selectTicketJourneys, ticket.id))).toEqual([id]);
});

test('a journey made private loses its ticket, and its route never leaves the phone', async () => {
  const { phone, server } = world;
  const ticket = await receiveTicket(world);
  const id = await makeJourney({ type: 'work', ticketId: ticket.id }, 500);
  await phone.dispatch(editJourney(id, { type: 'private' }));
  await submit(id);

  const [sent] = await server.office.list('journeys');
  expect(sent).toMatchObject({ type: 'private', distanceMeters: 500 });
  expect(sent.ticketId).toBeUndefined();
  expect(JSON.stringify(server.requests)).not.toContain('lng');
  expect((await phone.dispatch(loadRoute(id))).points).toHaveLength(6);
});

test('each month totals its work and private miles, submitted or not', async () => {
  const { phone } = world;
  phone.clock.jump(new Date(2026, 4, 10).getTime() - phone.clock.now());
  await submit(await makeJourney({ type: 'work' }, 300));
  await makeJourney({ type: 'work' }, 400);
  await makeJourney({ type: 'private' }, 500);
  phone.clock.jump(30 * DAY_MS);
  await makeJourney({ type: 'private' }, 600);
  await setOff(phone);

  expect(phone.select(selectJourneyMonths)).toMatchObject([
    { month: '2026-06', meters: { work: 0, private: 600 } },
    { month: '2026-05', meters: { work: 700, private: 500 } },
  ]);
});
