import { createSelector } from '@reduxjs/toolkit';
import { noticeChange, TICKET_NOTICE } from '../sync/notices';
import { putLocal, selectLocals } from './drafts';
import { saving } from './save';

/** Each "Ticket changed by office" not yet dismissed: `{ticketId, reference}`. */
export const selectTicketNotices = createSelector(
  [state => selectLocals(state, TICKET_NOTICE)],
  notices => [...notices.values()].filter(notice => !notice.dismissed),
);

export const raiseTicketNotice = ticketId =>
  saving(({ replica }) =>
    replica.commit(tables =>
      noticeChange(tables, replica.row('tickets', ticketId)),
    ),
  );

export const dismissTicketNotice = ticketId =>
  putLocal(
    TICKET_NOTICE,
    ticketId,
    notice => notice && { ...notice, dismissed: true },
  );
