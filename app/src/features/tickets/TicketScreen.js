import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, useIsPreloaded } from '../../controls';
import { selectAlertCount, selectTicket } from '../../store/tickets/selectors';
import { StopBanner } from '../risk/StopBanner';
import { AfterHistory } from '../shared/FromStorage';
import { AfterStatus } from '../status/AfterStatus';
import { NextStepButton } from '../status/step/NextStepButton';
import { useHasNextStep } from '../status/step/useHasNextStep';
import { HoldBanner } from './detail/HoldBanner';
import { OfficeChanges } from './detail/OfficeChanges';
import { Summary } from './detail/Summary';
import { TicketSections } from './detail/TicketSections';
import { TicketNotices } from './TicketNotices';

const TicketPage = ({ ticket }) => {
  const isPreloaded = useIsPreloaded();
  const hasNextStep = useHasNextStep(ticket);
  const alerts = useSelector(state => selectAlertCount(state, ticket));
  const alertsBefore = useRef(alerts);
  const scroller = useRef(null);

  useEffect(() => {
    if (alerts > alertsBefore.current)
      scroller.current.scrollTo({ y: 0, animated: false });
    alertsBefore.current = alerts;
  }, [alerts]);

  return (
    <Screen
      title={ticket.reference}
      scrollRef={scroller}
      footer={hasNextStep && <NextStepButton ticket={ticket} />}
    >
      {alerts > 0 && (
        <>
          <TicketNotices ticketId={ticket.id} />
          <StopBanner ticket={ticket} />
          <HoldBanner ticket={ticket} />
          {/* Once drawn, these count as read. */}
          {!isPreloaded && <OfficeChanges ticket={ticket} />}
        </>
      )}
      <Summary ticket={ticket} />
      <AfterHistory ticketId={ticket.id}>
        <AfterStatus ticket={ticket}>
          <TicketSections ticket={ticket} />
        </AfterStatus>
      </AfterHistory>
    </Screen>
  );
};

export const TicketScreen = ({ route }) => {
  const { t } = useTranslation('tickets');
  const { ticketId } = route.params;
  const ticket = useSelector(state => selectTicket(state, ticketId));

  // A notification can turn this screen to another ticket, which then starts afresh.
  if (ticket) return <TicketPage key={ticketId} ticket={ticket} />;
  return (
    <Screen title={t('ticket')}>
      <EmptyState
        icon="clipboard-off-outline"
        title={t('gone.title')}
        message={t('gone.message')}
      />
    </Screen>
  );
};
