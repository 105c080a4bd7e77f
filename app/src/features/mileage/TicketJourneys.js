import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Rows } from '../../controls';
import { selectTicketJourneys } from '../../store/journeys/selectors';
import { JourneyRow } from './JourneyRow';

/** The journeys linked to a ticket, if it has any. */
export const TicketJourneys = ({ ticketId }) => {
  const { t } = useTranslation('mileage');
  const journeys = useSelector(state => selectTicketJourneys(state, ticketId));

  if (journeys.length === 0) return null;
  return (
    <Card flush title={t('journeys')}>
      <Rows>
        {journeys.map(journey => (
          <JourneyRow key={journey.id} journey={journey} />
        ))}
      </Rows>
    </Card>
  );
};
