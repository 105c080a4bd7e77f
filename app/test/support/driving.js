import { METERS_PER_DEGREE } from '../../../domain/test/support';
import { selectActiveJourney } from '../../src/store/journeys/selectors';
import { startJourney } from '../../src/store/journeys/thunks';

/** Resolves with the journey's id once the recorder is listening. */
export const setOff = async (phone, details = { type: 'work' }) => {
  await phone.dispatch(startJourney(details));
  await phone.settle();
  return phone.select(selectActiveJourney).id;
};

/** Reports a place `metersNorth` of the depot, `seconds` after the last one. */
export const reach = async (phone, metersNorth, seconds = 10, fields = {}) => {
  phone.clock.jump(seconds * 1000);
  phone.device.location.emitFix({
    lat: 53 + metersNorth / METERS_PER_DEGREE,
    lng: -1.5,
    t: phone.clock.now(),
    accuracy: 10,
    ...fields,
  });
  await phone.settle();
};

/** Drives north between two distances from the depot, 100 m every 10 s. */
export const drive = async (phone, from, to) => {
  for (let meters = from; meters < to; meters += 100)
    await reach(phone, meters);
  await reach(phone, to);
};
