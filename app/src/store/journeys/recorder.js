import { extendRoute, routeMeters, routeOf } from '@fieldjob/domain/route';
import { createSampler } from '@fieldjob/domain/sampler';
import { i18n } from '../../locales/i18n';
import { appendPoints, readPoints } from '../points';
import { save } from '../save';
import { saveFailed } from '../syncStatus';
import { keepPlan } from './plans';
import { selectActiveJourney, selectJourneyDraft } from './selectors';
import { stopJourney } from './thunks';

const saveDistance = (id, distanceMeters) =>
  save(state => {
    const journey = selectJourneyDraft(state, id);
    const hasChanged = journey && journey.distanceMeters !== distanceMeters;
    return hasChanged && keepPlan({ ...journey, distanceMeters });
  });

/** Carries a journey on from the samples that it has. Returns a way to stop. */
const record = (id, earlier, { dispatch, getState }, device) => {
  const { clock, foregroundService, location } = device;
  const sampler = createSampler(earlier.at(-1));
  let route = routeOf(earlier);

  const keep = samples => {
    if (samples.length === 0 || !selectJourneyDraft(getState(), id)) return;
    route = samples.reduce(extendRoute, route);
    dispatch(appendPoints(id, samples));
    dispatch(saveDistance(id, routeMeters(route)));
  };

  const stopWatching = location.watchLocation({
    background: true,
    onFix: fix => keep(sampler.take(fix, clock.now())),
  });
  foregroundService.holdService('location', {
    title: i18n.t('mileage:service.title'),
    body: i18n.t('mileage:service.body'),
  });

  return () => {
    stopWatching();
    foregroundService.releaseService('location');
    keep(sampler.finish());
  };
};

/** Records whichever journey the store says is recording, so a restart recovers it. */
export const recordJourneys = (store, device) => {
  let current = {};

  const follow = async id => {
    if (id === current.id) return;
    const previous = current;
    const next = (current = { id });
    previous.stop?.();
    if (!id) return;
    const earlier = await store.dispatch(readPoints(id)).catch(() => {
      store.dispatch(saveFailed());
      return [];
    });
    if (current === next) next.stop = record(id, earlier, store, device);
  };
  const followStore = () => follow(selectActiveJourney(store.getState())?.id);

  const unsubscribe = store.subscribe(followStore);
  followStore();

  return async ({ reason }) => {
    unsubscribe();
    follow(undefined);
    if (reason !== 'otherTab') await store.dispatch(stopJourney());
  };
};
