import { isOpen, isUnderWay } from '@fieldjob/domain/ticketStatus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card, Later, Text } from '../../../controls';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { markSeen } from '../../../store/tickets/thunks';
import { TicketExpenses } from '../../expenses/TicketExpenses';
import { TicketForms } from '../../forms/TicketForms';
import { TicketJourneys } from '../../mileage/TicketJourneys';
import { StopJobButton } from '../../risk/StopJobButton';
import { ProgressPanel } from '../../status/progress/ProgressPanel';
import { Timeline } from '../../status/timeline/Timeline';
import { LongText } from './LongText';
import { SiteCard } from './SiteCard';
import { SiteHistory } from './SiteHistory';

// A component of its own, so that leaving the screen redraws nothing else.
const SeenReceipt = ({ ticket }) => {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (isOnScreen) dispatch(markSeen(ticket.id));
  }, [dispatch, isOnScreen, ticket]);

  return null;
};

/** All that lies beneath a ticket's summary. The site leads until it is reached, then the forms. */
export const TicketSections = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const isHere = ticket.status === 'on_site' || ticket.status === 'in_progress';

  const stop = <StopJobButton ticket={ticket} />;
  const site = <SiteCard ticket={ticket} />;

  return (
    <>
      <SeenReceipt ticket={ticket} />
      {isUnderWay(ticket) && stop}
      <ProgressPanel ticket={ticket} />
      {!isUnderWay(ticket) && stop}
      <Card title={t('detail.description')}>
        {ticket.description ? (
          <LongText text={ticket.description} />
        ) : (
          <Text color="muted">{t('noDescription')}</Text>
        )}
      </Card>
      <Later>
        {!isHere && site}
        <TicketForms ticket={ticket} />
        {isHere && site}
        {isOpen(ticket) && <SiteHistory visits={ticket.siteHistory} />}
        <Timeline ticket={ticket} />
        <TicketJourneys ticketId={ticket.id} />
        <TicketExpenses ticketId={ticket.id} />
      </Later>
    </>
  );
};
