import * as geolib from 'geolib';
import { selectActiveJourney } from '../../src/store/journeys/selectors';
import { reach, setOff } from '../support/driving';
import { withPhone } from '../support/withPhone';

jest.mock('geolib', () => ({
  getDistance: jest.fn(jest.requireActual('geolib').getDistance),
}));

const FIXES_IN_TEN_MINUTES = 300;
// The rest of the 10 hours, at a fix every 10 s.
const FIXES_BETWEEN = 3480;
const world = withPhone();

test('a 10-hour journey costs no more per fix than a 10-minute one', async () => {
  const { phone } = world;
  let spent;
  let count = 0;
  phone.beforeDiskCall = (name, args) => {
    if (!spent) return;
    spent.diskCalls += 1;
    spent.bytes += JSON.stringify(args).length;
  };

  // At motorway speed every fix is a sample. Gives the dearest of each cost.
  const driveTenMinutes = async () => {
    const dearest = {};
    for (let left = FIXES_IN_TEN_MINUTES; left > 0; left--) {
      spent = { diskCalls: 0, bytes: 0 };
      geolib.getDistance.mockClear();
      await reach(phone, 60 * count++, 2);
      spent.distances = geolib.getDistance.mock.calls.length;
      for (const [cost, amount] of Object.entries(spent)) {
        dearest[cost] = Math.max(dearest[cost] ?? 0, amount);
      }
    }
    return dearest;
  };

  await setOff(phone);
  const first = await driveTenMinutes();
  for (let left = FIXES_BETWEEN; left > 0; left--) {
    await reach(phone, 60 * count++, 10);
  }
  const last = await driveTenMinutes();

  expect(phone.select(selectActiveJourney).distanceMeters).toBeGreaterThan(
    200000,
  );
  expect(first.distances).toBeGreaterThan(0);
  expect(last.distances).toBeLessThanOrEqual(first.distances);
  expect(last.diskCalls).toBeLessThanOrEqual(first.diskCalls);
  // The numbers themselves have a few more digits.
  expect(last.bytes).toBeLessThan(first.bytes * 1.02);
});
