import { dropWrite, isReopenedAs, writesOf } from '../sync/outbox';
import { draftTable, dropDraft, localTable, put } from '../sync/tables';
import { removeMediaOf } from '../sync/tidy';
import { listOf } from './memo';
import { saving } from './save';
import { selectRows } from './tables';

export const selectDraft = (state, kind, id) =>
  selectRows(state, draftTable(kind)).get(id);

export const selectDrafts = (state, kind) =>
  listOf(selectRows(state, draftTable(kind)));

export const selectLocal = (state, kind, id) =>
  selectRows(state, localTable(kind)).get(id);

/** All of a kind, as a Map by id. */
export const selectLocals = (state, kind) =>
  selectRows(state, localTable(kind));

const stage = tableOf => (kind, id, valueOrUpdate) =>
  saving(async ({ replica }) => {
    const before = replica.row(tableOf(kind), id);
    const value =
      typeof valueOrUpdate === 'function'
        ? valueOrUpdate(before)
        : valueOrUpdate;
    if (value !== before) await replica.stage(put(tableOf(kind), id, value));
    return true;
  });

/** Shown at once and saved straight after, so it suits every keystroke. */
export const putDraft = stage(draftTable);
export const putLocal = stage(localTable);

/** Deletes a draft with its media and points, and the refused write behind it. */
export const discardDraft = (kind, id) =>
  saving(async account => {
    const { replica, engine } = account;
    const draft = replica.row(draftTable(kind), id);
    if (draft === undefined) return true;
    const isBehindIt = write => isReopenedAs(write, { kind, id });

    await replica.commit((tables, points) =>
      // Submitted meanwhile, its points and media are no longer a draft's.
      replica.row(draftTable(kind), id) === undefined
        ? []
        : [
            dropDraft({ kind, id }),
            ...points.replace(id, []),
            ...writesOf(tables).filter(isBehindIt).map(dropWrite),
          ],
    );
    engine.nudge();
    await removeMediaOf(account, draft);
    return true;
  });
