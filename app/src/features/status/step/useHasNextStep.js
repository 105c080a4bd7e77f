import { isOpen } from '@fieldjob/domain/ticketStatus';
import { useSelector } from 'react-redux';
import { selectUndoableStep } from '../../../store/status/selectors';

/** Whether NextStepButton has anything to show for a ticket. */
export const useHasNextStep = ticket =>
  useSelector(state => {
    if (!ticket || ticket.removed) return false;
    return isOpen(ticket) || selectUndoableStep(state)?.ticketId === ticket.id;
  });
