import { useCallback } from 'react';
import { Later, useIsPreloaded } from '../../controls';
import { selectTicket } from '../../store/tickets/selectors';
import { QuietStore } from '../shared/QuietStore';

/** Keeps the store from children that were drawn for an older status, as they are about to be redrawn. */
export const UntilRedrawn = ({ ticket: { id, status }, children }) => {
  const isBehind = useCallback(
    state => selectTicket(state, id)?.status !== status,
    [id, status],
  );

  return <QuietStore when={isBehind}>{children}</QuietStore>;
};

/** All of a ticket but its status and next step. It is drawn, and redrawn in one pass, once they are painted. */
export const AfterStatus = props =>
  !useIsPreloaded() && (
    <Later>
      <UntilRedrawn {...props} />
    </Later>
  );
