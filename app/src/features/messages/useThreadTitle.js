import { parseThreadId } from '@fieldjob/domain/messages';
import { useTranslation } from 'react-i18next';
import { useTicketName } from '../shared/useTicketName';

export const useThreadTitle = threadId => {
  const { t } = useTranslation('messages');
  const { ticketId } = parseThreadId(threadId);
  const ticketName = useTicketName(ticketId);
  return ticketId ? ticketName : t('office');
};
