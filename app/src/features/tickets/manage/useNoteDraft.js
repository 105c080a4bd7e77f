import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { newId } from '../../../device/ids';
import { problemsByField } from '../../../locales/problemText';
import { putDraft, selectDraft } from '../../../store/drafts';
import { addTicketNote } from '../../../store/ticketNotes/thunks';

export const NOTE_DRAFT = 'ticketNote';

/** A note being written. Its words and photos are kept until it is sent or cleared. */
export const useNoteDraft = (ticket, kind) => {
  const key = { kind: NOTE_DRAFT, id: `${ticket.id}:${kind}` };
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, key.kind, key.id));
  // The note's id is fixed from the start, since its photos name it as their owner.
  const [id] = useState(() => draft?.id ?? newId());
  const [errors, setErrors] = useState({});
  const blank = { id, kind, ticketId: ticket.id, body: '', mediaIds: [] };
  const note = draft ?? blank;

  const change = fields => {
    setErrors({});
    return dispatch(
      putDraft(key.kind, key.id, (old = blank) => {
        const next = { ...old, ...fields };
        return next.body || next.mediaIds.length > 0 ? next : undefined;
      }),
    );
  };
  const send = async options => {
    const { saved, problems } = await dispatch(
      addTicketNote({ ...note, draft: key, ...options }),
    );
    setErrors(problemsByField(problems));
    return saved;
  };

  return { note, errors, change, send };
};
