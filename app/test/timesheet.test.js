import { DAY_MS, HOUR_MS } from '@fieldjob/domain/dates';
import { selectRecord } from '../src/store/records';
import { selectOpenEntry } from '../src/store/timesheet/selectors';
import {
  clockIn,
  clockOut,
  correctOpenEntry,
  typeNote,
} from '../src/store/timesheet/thunks';
import { reach } from './support/driving';
import { withPhone } from './support/withPhone';
import { act } from './support/work';

const world = withPhone();

const tap = async thunk =>
  (await act(world.phone, thunk)).problems.map(({ code }) => code);
const officeEntries = () => world.server.office.list('timeEntries');

test('clocking in shows at once, happens once, and takes the fix that follows', async () => {
  const { phone } = world;
  expect(await Promise.all([tap(clockIn()), tap(clockIn())])).toEqual([
    [],
    ['already_clocked_in'],
  ]);
  expect(phone.select(selectOpenEntry)).toBeDefined();

  await reach(phone, 0, 3);
  await tap(clockOut());
  expect(await officeEntries()).toMatchObject([
    { clockInLat: 53, clockInLng: -1.5, clockOut: expect.any(String) },
  ]);
});

test('clocking out does not wait for a fix, and takes a note that was only typed', async () => {
  const { phone } = world;
  await tap(clockIn());
  await phone.dispatch(typeNote(phone.select(selectOpenEntry).id, ' On call '));
  await tap(clockOut());
  expect(await officeEntries()).toMatchObject([
    { note: 'On call', clockOut: expect.any(String) },
  ]);
});

test('scenario: Clock ahead', async () => {
  const { phone, server } = world;
  const now = phone.clock.now();
  phone.clock.jump(2 * DAY_MS);
  await tap(clockIn());
  await reach(phone, 0, 0);
  phone.clock.jump(-2 * DAY_MS);

  const ticket = await server.addTicket();
  await phone.sync();
  expect(phone.select(selectRecord, 'tickets', ticket.id)).toBeDefined();
  expect(await tap(clockOut())).toEqual(['clock_out_before_clock_in']);

  const times = {
    clockIn: new Date(now - HOUR_MS).toISOString(),
    clockOut: new Date(now).toISOString(),
  };
  await tap(correctOpenEntry(times));
  expect(await officeEntries()).toMatchObject([
    { ...times, flags: ['wrong_clock'] },
  ]);
  expect(phone.select(selectOpenEntry)).toBeUndefined();
});
