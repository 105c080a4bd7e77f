import { DAY_MS, MINUTE_MS } from '@fieldjob/domain/dates';
import { discardPlan, resumePlan } from '../../src/store/journeys/plans';
import {
  selectActiveJourney,
  selectJourneyDraft,
} from '../../src/store/journeys/selectors';
import { startJourney, stopJourney } from '../../src/store/journeys/thunks';
import { readPoints } from '../../src/store/points';
import { save } from '../../src/store/save';
import { signOut } from '../../src/store/session/thunks';
import { drive, reach, setOff } from '../support/driving';
import { withPhone } from '../support/withPhone';
import { act } from '../support/work';

const world = withPhone();

const journey = id => world.phone.select(selectJourneyDraft, id);
const isTracking = () => {
  const { location, foregroundService } = world.phone.device;
  return [location.watchers.size > 0, foregroundService.held.has('location')];
};

test('a journey is tracked from Start to the last fix before Stop, and no longer', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  expect(isTracking()).toEqual([true, true]);
  await drive(phone, 0, 500);
  expect(phone.select(selectActiveJourney).distanceMeters).toBe(500);

  await reach(phone, 540, 4);
  await act(phone, stopJourney());
  expect(journey(id)).toMatchObject({ state: 'saved', distanceMeters: 540 });
  expect(isTracking()).toEqual([false, false]);
});

test('only one journey records at a time, even on a double tap', async () => {
  const results = await Promise.all([
    act(world.phone, startJourney({ type: 'work' })),
    act(world.phone, startJourney({ type: 'private' })),
  ]);
  expect(results.map(({ saved }) => saved)).toEqual([true, false]);
  expect(world.phone.device.location.watchers.size).toBe(1);
});

test('a journey carries on after the app is killed', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  await drive(phone, 0, 500);
  await phone.restart();
  expect(isTracking()).toEqual([true, true]);
  await reach(phone, 1500, 100);
  expect(journey(id).distanceMeters).toBe(1500);
});

test('a stop can be undone, and so can a start', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  await drive(phone, 0, 300);
  await act(phone, stopJourney());
  await act(phone, save(resumePlan(journey(id))));
  await drive(phone, 400, 600);
  expect(journey(id).distanceMeters).toBe(600);
  expect(journey(id).endedAt).toBeUndefined();

  await reach(phone, 630, 3);
  await act(phone, save(discardPlan(id)));
  expect(journey(id)).toBeUndefined();
  expect(await act(phone, readPoints(id))).toEqual([]);
  expect(isTracking()).toEqual([false, false]);
});

test('signing out ends the journey and keeps it', async () => {
  const { phone, server } = world;
  const id = await setOff(phone);
  await drive(phone, 0, 300);
  await reach(phone, 330, 3);
  await act(phone, signOut());
  expect(isTracking()).toEqual([false, false]);

  await phone.signIn(server.engineer);
  expect(journey(id)).toMatchObject({ state: 'saved', distanceMeters: 330 });
});

test('a fix from before the journey is not mileage', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  await reach(phone, -9000, 0, { t: phone.clock.now() - 40 * MINUTE_MS });
  await drive(phone, 0, 300);
  expect(journey(id).distanceMeters).toBe(300);
});

test('a clock put back on the way loses no distance', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  await drive(phone, 0, 500);
  phone.clock.jump(-2 * DAY_MS);
  await drive(phone, 600, 900);
  await act(phone, stopJourney());
  const { distanceMeters, startedAt, endedAt } = journey(id);
  expect([distanceMeters, endedAt]).toEqual([900, startedAt]);
});

test('scenario: Bad first fix', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  await reach(phone, 90000, 0, { accuracy: 5 });
  await drive(phone, 0, 1000);
  expect(journey(id).distanceMeters).toBe(1000);
});

test('scenario: Drift as mileage', async () => {
  const { phone } = world;
  const id = await setOff(phone);
  for (let count = 0; count < 360; count++) {
    await reach(phone, Math.sin(count) * 12, 30, { accuracy: 25 });
  }
  expect(journey(id).distanceMeters).toBe(0);
});
