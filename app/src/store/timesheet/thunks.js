import {
  checkCorrectedTimes,
  checkTimeEntry,
} from '@fieldjob/domain/timeEntries';
import { putDraft, putLocal } from '../drafts';
import { saveWithFix } from '../fixes/saveWithFix';
import { selectUnsentWrite } from '../outbox';
import { save } from '../save';
import {
  CONFIRMATION,
  NOTE,
  selectOpenEntry,
  selectCurrentEntries,
  selectTypedNote,
} from './selectors';

const instant = clock => new Date(clock.now()).toISOString();

const entryPlan = (state, record, draft) => ({
  problems: checkTimeEntry(record, { entries: selectCurrentEntries(state) }),
  writes: [{ collection: 'timeEntries', record, draft }],
});

// Whatever else changes, a note that has been typed goes with it.
const changeOpenEntry = changes =>
  save(state => {
    const entry = selectOpenEntry(state);
    if (!entry) return null;
    const { id } = entry;
    const note = selectTypedNote(state, id)?.trim() ?? entry.note;
    const unsent = selectUnsentWrite(state, 'timeEntries', id);
    return {
      ...entryPlan(state, { ...entry, note, ...changes }, { kind: NOTE, id }),
      // A fix that came after this change would be lost to it.
      release: unsent ? [unsent.clientId] : [],
      locals: changes.clockOut ? [{ kind: CONFIRMATION, id }] : [],
    };
  });

export const clockIn =
  () =>
  (dispatch, getState, { clock, newId }) => {
    const entry = { id: newId(), clockIn: instant(clock) };
    return dispatch(
      saveWithFix(state => entryPlan(state, entry), {
        toFields: fix => ({ clockInLat: fix?.lat, clockInLng: fix?.lng }),
      }),
    );
  };

export const clockOut =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(changeOpenEntry({ clockOut: instant(clock) }));

export const typeNote = (id, text) => putDraft(NOTE, id, { text });

export const saveNote = () => changeOpenEntry({});

export const confirmLongShift =
  id =>
  (dispatch, getState, { clock }) =>
    dispatch(putLocal(CONFIRMATION, id, instant(clock)));

/** `times` has `clockIn`, and `clockOut` unless the entry is to stay open. */
export const correctOpenEntry =
  times =>
  async (dispatch, getState, { clock }) => {
    const problems = checkCorrectedTimes(times, clock.now());
    if (problems.length > 0) return { saved: false, problems };
    return dispatch(changeOpenEntry(times));
  };
