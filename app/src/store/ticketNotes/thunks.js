import { checkTicketNote } from '@fieldjob/domain/ticketNotes';
import { isUnderWay } from '@fieldjob/domain/ticketStatus';
import { saveWithFix } from '../fixes/saveWithFix';
import { selectRecord } from '../records';
import { save } from '../save';
import { focusPlan, noteWrite, tapOf, together } from '../status/plans';
import { selectLastStep } from '../status/selectors';
import { undoClosed } from '../status/slice';
import { selectHold } from './selectors';

const canResume = (state, ticket) =>
  !ticket.removed && selectHold(state, ticket);

const resumingPlan = (state, ticket, tap) => {
  // Resuming on site must not end a journey, as arriving there would.
  const to = ticket.status === 'travelling' ? ticket.status : undefined;
  return focusPlan(
    state,
    ticket,
    { to, pausesOthers: isUnderWay(ticket) },
    tap,
  );
};

/**
 * Resolves with `{saved, problems}`. With `withPosition` the note is saved at
 * once, and sent when it has a fix. `draft` is the `{kind, id}` that it came from.
 */
export const addTicketNote =
  ({ id, ticketId, body, withPosition, draft, ...fields }) =>
  async (dispatch, getState, deps) => {
    const tap = tapOf(deps);
    const note = {
      ...fields,
      id: id ?? tap.newId(),
      body: body?.trim() || undefined,
      at: tap.at,
    };

    const decide = state => {
      const ticket = selectRecord(state, 'tickets', ticketId);
      const resumes = note.kind === 'resumed';
      if (!ticket || (resumes && !canResume(state, ticket))) return null;
      return together(resumes && resumingPlan(state, ticket, tap), {
        problems: checkTicketNote(note),
        writes: [{ ...noteWrite(ticket, note), draft }],
      });
    };

    const result = await dispatch(
      withPosition ? saveWithFix(decide) : save(decide),
    );
    // A note builds on the step before it, which must then stand.
    if (result.saved && note.kind !== 'seen') {
      dispatch(undoClosed(selectLastStep(getState())?.id));
    }
    return result;
  };
