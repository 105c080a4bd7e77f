import { canLinkTicket, JOURNEY_TYPES } from '@fieldjob/domain/journeys';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Text } from '../../controls';
import { TicketPicker } from '../shared/TicketPicker';

/** A journey's type and, for a work journey, its ticket. */
export const JourneyFields = ({ journey, onChange }) => {
  const { t } = useTranslation('mileage');

  return (
    <>
      <ChoiceGroup
        label={t('type.label')}
        options={JOURNEY_TYPES.map(value => ({
          value,
          label: t(`type.${value}`),
        }))}
        value={journey.type}
        onChange={type => onChange({ type })}
      />
      <Text variant="secondary" color="muted">
        {t(`shared.${journey.type}`)}
      </Text>
      {canLinkTicket(journey) && (
        <TicketPicker
          value={journey.ticketId}
          onChange={ticketId => onChange({ ticketId })}
        />
      )}
    </>
  );
};
