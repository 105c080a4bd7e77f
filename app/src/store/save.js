import { dropWrite, enqueue, isHeld, putWrite, released } from '../sync/outbox';
import { separatePoints } from '../sync/points';
import {
  applyChanges,
  draftTable,
  localTable,
  put,
  rowsOf,
} from '../sync/tables';
import { saveFailed } from './syncStatus';

/** Runs `task(deps)` on the open account. A failure is shown, and gives null. */
export const saving = task => async (dispatch, getState, deps) => {
  if (!deps.account) return null;
  try {
    return await task({ ...deps, ...deps.account });
  } catch (error) {
    dispatch(saveFailed(error.message));
    return null;
  }
};

const changesFor = (tables, plan, { points, newId }) => {
  const { amend = [], release = [], withdraw = [], writes = [] } = plan;
  const { drafts = [], locals = [], routes = [] } = plan;
  const changes = [];
  let outbox = rowsOf(tables, 'outbox');

  // Each step sees the outbox as the steps before it leave it.
  const add = more => {
    changes.push(...more);
    const ofOutbox = more.filter(change => change.table === 'outbox');
    ({ outbox } = applyChanges({ outbox }, ofOutbox));
  };
  const ifHeld = (clientId, change) => {
    const write = outbox.get(clientId);
    if (write && isHeld(write)) add([change(write)]);
  };

  for (const { clientId, record } of amend) {
    ifHeld(clientId, write =>
      putWrite({ ...write, record: { ...write.record, ...record } }),
    );
  }
  release.forEach(id => ifHeld(id, write => putWrite(released(write))));
  withdraw.forEach(id => ifHeld(id, dropWrite));

  for (const { clientId = newId(), ...write } of writes) {
    const apart = separatePoints(write.collection, write.record, points);
    const whole = { ...write, clientId, record: apart.record };
    add([...apart.changes, ...enqueue({ ...tables, outbox }, whole)]);
  }
  add(drafts.map(({ kind, id, value }) => put(draftTable(kind), id, value)));
  add(locals.map(({ kind, id, value }) => put(localTable(kind), id, value)));
  routes.forEach(route => add(points.replace(route.journeyId, route.points)));
  return changes;
};

/**
 * Saves a plan as one batch, then repaints; docs/sync.md lists a plan's parts.
 * Given a function, it asks for the plan once all earlier saves are done, so
 * that a second tap sees the first. Resolves with `{saved, problems}`.
 * What `onSaved` dispatches is drawn along with the plan's own changes.
 */
export const save = (planOrDecide, onSaved) => async (dispatch, getState) => {
  let problems = [];
  const saved = await dispatch(
    saving(async ({ replica, engine, newId }) => {
      let changes = [];
      await replica.commit((tables, points) => {
        const plan =
          typeof planOrDecide === 'function'
            ? planOrDecide(getState())
            : planOrDecide;
        problems = plan?.problems ?? [];
        if (plan && problems.length === 0) {
          changes = changesFor(tables, plan, { points, newId });
        }
        return changes;
      }, onSaved);
      if (changes.some(({ table }) => table === 'outbox')) engine.nudge();
      return changes.length > 0;
    }),
  );
  return { saved: Boolean(saved), problems };
};
