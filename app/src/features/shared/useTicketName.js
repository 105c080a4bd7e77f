import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../store/records';

/** "T-1001 · Calder Foods", or words for no ticket or one that has left the phone. */
export const useTicketName = ticketId => {
  const { t } = useTranslation('tickets', { keyPrefix: 'picker' });
  const ticket = useSelector(state => selectRecord(state, 'tickets', ticketId));

  if (!ticketId) return t('none');
  if (!ticket) return t('gone');
  const { reference, customerName } = ticket;
  return t('summary', { reference, customerName });
};
