import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../store/records';

/** "Work journey", with the ticket's reference when it has one. */
export const useJourneyTitle = ({ type, ticketId }) => {
  const { t } = useTranslation('mileage');
  const reference = useSelector(
    state => selectRecord(state, 'tickets', ticketId)?.reference,
  );

  return reference ? t('forTicket', { reference }) : t(`journey.${type}`);
};
