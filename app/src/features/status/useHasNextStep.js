import { isOpen } from '@fieldjob/domain/ticketStatus';
import { useSelector } from 'react-redux';
import { selectUndoableStep } from '../../store/status/selectors';

/** Whether NextStepButton has anything to show for a ticket. */
export const useHasNextStep = ticket => {
  const canUndo = useSelector(
    state => selectUndoableStep(state)?.ticketId === ticket?.id,
  );
  return Boolean(ticket) && !ticket.removed && (isOpen(ticket) || canUndo);
};
