import { selectDrafts } from '../../src/store/drafts';
import { stopJob } from '../../src/store/forms/thunks';
import {
  JOURNEY,
  selectActiveJourney,
} from '../../src/store/journeys/selectors';
import { chooseToRecordDrives, undoStep } from '../../src/store/status/thunks';
import { selectHold } from '../../src/store/ticketNotes/selectors';
import { begin } from '../forms/support';
import { drive, reach, setOff } from '../support/driving';
import { withPhone } from '../support/withPhone';
import { act, officeChanges, receiveTicket } from '../support/work';
import { addNote, AT_ORIGIN, shown, tap } from './support';

const world = withPhone();
let phone;
let ticket;

const journeys = () => phone.select(selectDrafts, JOURNEY);
const recording = () => phone.select(selectActiveJourney);

beforeEach(async () => {
  phone = world.phone;
  ticket = await receiveTicket(world, AT_ORIGIN);
  await tap(phone, ticket);
  await act(phone, chooseToRecordDrives(ticket, true));
});

test('Arrive saves the journey, and Undo carries it on', async () => {
  await drive(phone, -1000, 0);
  await tap(phone, ticket);
  expect(journeys()).toMatchObject([
    { type: 'work', ticketId: ticket.id, state: 'saved' },
  ]);
  expect(journeys()[0].distanceMeters).toBeCloseTo(1000, -1);
  await act(phone, undoStep());
  await drive(phone, 100, 500);
  expect(journeys()).toHaveLength(1);
  expect(recording().distanceMeters).toBeCloseTo(1500, -1);
});

test('Undo of Start travel drops the journey that was accepted with it', async () => {
  await act(phone, undoStep());
  expect(journeys()).toEqual([]);
});

test.each([true, false])(
  'the choice %s is remembered across a restart',
  async isWanted => {
    await act(phone, chooseToRecordDrives(ticket, isWanted));
    await tap(phone, ticket);
    await phone.restart();
    const next = await receiveTicket(world);
    await tap(phone, next);
    expect(recording()?.ticketId).toBe(isWanted ? next.id : undefined);
  },
);

test('setting off for another job swaps the journeys, and Undo reverses it all', async () => {
  const first = recording();
  const other = await receiveTicket(world);
  await tap(phone, other);
  expect(journeys()).toMatchObject([
    { state: 'saved' },
    { ticketId: other.id, state: 'recording' },
  ]);
  await act(phone, undoStep());
  expect(journeys()).toEqual([first]);
  expect(phone.select(selectHold, shown(phone, ticket))).toBeUndefined();
  expect(shown(phone, other).status).toBe('assigned');
});

const reassign = async () => {
  const { id } = await world.server.addEngineer('Tom Reid');
  await officeChanges(world, ticket, { assignedEngineerId: id });
};

const stopOnTheWay = async () => {
  const target = { templateId: 'risk-assessment', ticketId: ticket.id };
  await act(phone, stopJob(await begin(phone, target), 'Bad weather'));
};

test.each([
  ['Arrive', () => tap(phone, ticket)],
  ['a pause', () => addNote(phone, ticket, 'paused')],
  ['a decline', () => addNote(phone, ticket, 'declined')],
  [
    "can't finish",
    () => addNote(phone, ticket, 'no_access', { withPosition: true }),
  ],
  [
    'a cancellation',
    () => officeChanges(world, ticket, { status: 'cancelled' }),
  ],
  ['a reissue', () => officeChanges(world, ticket, { status: 'assigned' })],
  ['a reassignment', reassign],
  ['Stop the job', stopOnTheWay],
])('nothing is tracked after %s', async (name, happen) => {
  await phone.restart();
  await happen();
  await phone.advance(15_000);
  expect(journeys()).toMatchObject([{ state: 'saved' }]);
  expect(phone.device.location.watchers.size).toBe(0);
  expect(phone.device.foregroundService.held.has('location')).toBe(false);
});

test('Resume on the way starts a new journey', async () => {
  await addNote(phone, ticket, 'paused');
  await addNote(phone, ticket, 'resumed');
  expect(journeys()).toMatchObject([
    { state: 'saved' },
    { state: 'recording' },
  ]);
});

test("the engineer's own journeys are left alone", async () => {
  await addNote(phone, ticket, 'parts_needed');
  const id = await setOff(phone, { type: 'work', ticketId: ticket.id });
  await tap(phone, await receiveTicket(world));
  await act(phone, undoStep());
  expect(recording().id).toBe(id);
});

test('off screen, nearing the site notifies once and never arrives by itself', async () => {
  const { appState, notifications } = phone.device;
  await reach(phone, 100);
  appState.setActive(false);
  await reach(phone, 200);
  expect(notifications.shown.has('arrival')).toBe(false);

  await reach(phone, 140);
  const offer = notifications.shown.get('arrival');
  expect(offer.data).toEqual({
    route: 'Ticket',
    params: { ticketId: ticket.id },
  });
  await reach(phone, 0);
  expect(notifications.shown.get('arrival')).toBe(offer);
  expect(shown(phone, ticket).status).toBe('travelling');

  appState.setActive(true);
  await tap(phone, ticket);
  expect(notifications.shown.has('arrival')).toBe(false);
});
