import { FIX_WAIT_MS, fixForTap, isGoodFix } from '@fieldjob/domain/geo';
import { selectIsHeld } from '../outbox';
import { save } from '../save';

const RELEASE_AGAIN_MS = 60_000;

export const positionFields = fix => ({
  lat: fix?.lat,
  lng: fix?.lng,
  accuracy: fix?.accuracy,
});

/**
 * Saves each better fix into the held writes as it comes, so that they carry
 * the best so far however the hold ends: here, by another save, or by a restart.
 */
const awaitFix =
  ({ clientIds, tappedAt, firstFix, toFields, holdWhile }) =>
  (dispatch, getState, { location, clock, appState, subscribe }) => {
    const stops = [];
    let best = firstFix;
    let failure;
    let isOverdue = false;

    const hasGoodFix = () => Boolean(best) && isGoodFix(best);
    const stop = () => stops.splice(0).forEach(each => each());
    const isHolding = () => clientIds.some(id => selectIsHeld(getState(), id));
    // On a full disk even this fails, and the hold must not last for ever.
    const release = async () => {
      stop();
      await dispatch(save({ release: clientIds }));
      if (isHolding()) clock.after(RELEASE_AGAIN_MS, release);
    };

    const review = () => {
      const isSettled = hasGoodFix() || isOverdue || failure === 'denied';
      if (!isHolding()) stop();
      else if (!appState.isActive()) release();
      else if (isSettled && !holdWhile(getState())) release();
    };

    const amend = () => {
      const record = toFields(best, failure);
      dispatch(
        save({ amend: clientIds.map(clientId => ({ clientId, record })) }),
      );
      review();
    };

    const onFix = fix => {
      if (hasGoodFix() || fixForTap([best, fix], tappedAt) !== fix) return;
      best = fix;
      amend();
    };
    const onError = code => {
      if (best || code === failure) return;
      failure = code;
      amend();
    };
    const onDeadline = () => {
      isOverdue = true;
      review();
    };

    if (!hasGoodFix()) stops.push(location.watchLocation({ onFix, onError }));
    stops.push(
      clock.after(FIX_WAIT_MS, onDeadline),
      appState.watch(review),
      subscribe(review),
    );
    review();
  };

/**
 * Like `save`, and as quick, but the plan's writes stay on the phone until they
 * have a fix or the wait is over.
 * `toFields(fix, failure)` gives what to record; either may be undefined.
 * `onSaved(clientIds)` runs before anything can be released, and
 * `holdWhile(state)` keeps the writes for longer.
 */
export const saveWithFix =
  (
    decide,
    { toFields = positionFields, onSaved, holdWhile = () => false } = {},
  ) =>
  async (dispatch, getState, { location, clock, newId }) => {
    const tappedAt = clock.now();
    const firstFix = fixForTap(location.recentFixes(), tappedAt);
    let writes;
    const savedIds = () => writes.map(write => write.clientId);

    const result = await dispatch(
      save(
        state => {
          const plan = decide(state);
          writes = plan?.writes?.map(write => ({
            ...write,
            clientId: newId(),
            held: true,
            record: { ...write.record, ...toFields(firstFix) },
          }));
          return plan && { ...plan, writes };
        },
        () => onSaved?.(savedIds()),
      ),
    );

    if (result.saved) {
      const clientIds = savedIds();
      dispatch(
        awaitFix({ clientIds, tappedAt, firstFix, toFields, holdWhile }),
      );
    }
    return result;
  };
