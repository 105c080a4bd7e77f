import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Later, Screen } from '../../controls';
import { selectTicket } from '../../store/tickets/selectors';
import { StopBanner } from '../risk/StopBanner';
import { NextStepButton } from '../status/NextStepButton';
import { useHasNextStep } from '../status/useHasNextStep';
import { HoldBanner } from './detail/HoldBanner';
import { OfficeChanges } from './detail/OfficeChanges';
import { Summary } from './detail/Summary';
import { TicketSections } from './detail/TicketSections';
import { TicketNotices } from './TicketNotices';

export const TicketScreen = ({ route }) => {
  const { t } = useTranslation('tickets');
  const { ticketId } = route.params;
  const ticket = useSelector(state => selectTicket(state, ticketId));
  const hasNextStep = useHasNextStep(ticket);

  if (!ticket) {
    return (
      <Screen title={t('ticket')}>
        <EmptyState
          icon="clipboard-off-outline"
          title={t('gone.title')}
          message={t('gone.message')}
        />
      </Screen>
    );
  }

  // A notification can turn this screen to another ticket, which then starts afresh.
  return (
    <Screen
      key={ticketId}
      title={ticket.reference}
      footer={hasNextStep && <NextStepButton ticket={ticket} />}
    >
      <TicketNotices ticketId={ticketId} />
      <StopBanner ticket={ticket} />
      <HoldBanner ticket={ticket} />
      <OfficeChanges ticket={ticket} />
      <Summary ticket={ticket} />
      <Later>
        <TicketSections ticket={ticket} />
      </Later>
    </Screen>
  );
};
