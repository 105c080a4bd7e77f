import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { problemsByField } from '../../locales/problemText';
import { putDraft, selectDraft } from '../../store/drafts';
import { addTicketNote } from '../../store/ticketNotes/thunks';

const kind = 'correction';

/** A note about a step. What is typed is kept as a draft until it is sent or cleared. */
export const useCorrection = (event, onSent) => {
  const { id, ticketId } = event;
  const dispatch = useDispatch();
  const body = useSelector(state => selectDraft(state, kind, id)?.body ?? '');
  const [error, setError] = useState();

  const type = text => {
    setError(undefined);
    dispatch(putDraft(kind, id, text ? { ticketId, body: text } : undefined));
  };

  const send = async words => {
    const note = { ticketId, kind, eventId: id, body: words };
    const { saved, problems } = await dispatch(
      addTicketNote({ ...note, draft: { kind, id } }),
    );
    setError(problemsByField(problems).body);
    if (saved) onSent();
  };

  return { field: { value: body, error, onChangeText: type }, send };
};
