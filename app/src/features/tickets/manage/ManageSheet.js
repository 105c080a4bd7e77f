import { notesOnOffer } from '@fieldjob/domain/ticketNotes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ListRow, Rows, Sheet, showToast } from '../../../controls';
import { selectDrafts } from '../../../store/drafts';
import { selectVisitNotes } from '../../../store/ticketNotes/selectors';
import { addTicketNote } from '../../../store/ticketNotes/thunks';
import { NOTE_LOOKS } from '../../status/timeline/timelineText';
import { NoteSheet } from './NoteSheet';
import { NOTE_DRAFT } from './useNoteDraft';

const ONE_TAP = ['accepted', 'paused'];

/** What an engineer can tell the office about a ticket without changing its status. */
export const ManageSheet = ({ ticket, onClose }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'manage' });
  const dispatch = useDispatch();
  const notes = useSelector(
    state => selectVisitNotes(state, ticket),
    shallowEqual,
  );
  const [writing, setWriting] = useState(null);
  const drafted = useSelector(state => selectDrafts(state, NOTE_DRAFT))
    .filter(draft => draft.ticketId === ticket.id)
    .map(draft => draft.kind);
  // A draft stays within reach, whatever has become of its ticket.
  const kinds = [...new Set([...notesOnOffer(ticket, notes), ...drafted])];

  const choose = async kind => {
    if (!ONE_TAP.includes(kind)) return setWriting(kind);
    onClose();
    const { saved } = await dispatch(
      addTicketNote({ ticketId: ticket.id, kind }),
    );
    return saved && showToast(t(`${kind}.done`));
  };

  if (writing) {
    return <NoteSheet ticket={ticket} kind={writing} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('title', { reference: ticket.reference })}
      onClose={onClose}
    >
      <Rows>
        {kinds.map(kind => (
          <ListRow
            key={kind}
            {...NOTE_LOOKS[kind]}
            title={t(`${kind}.action`)}
            subtitle={t(drafted.includes(kind) ? 'hasDraft' : `${kind}.hint`)}
            chevron={!ONE_TAP.includes(kind)}
            onPress={() => choose(kind)}
          />
        ))}
      </Rows>
    </Sheet>
  );
};
