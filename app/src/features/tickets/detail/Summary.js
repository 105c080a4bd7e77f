import { visitOf } from '@fieldjob/domain/ticketStatus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text, useLater } from '../../../controls';
import { useNow } from '../../../hooks/useNow';
import { formatAddress, formatWindow } from '../../../locales/format';
import { UntilRedrawn } from '../../status/AfterStatus';
import { StatusBadge, TicketMarks } from '../TicketBadges';
import { QuickActions } from './QuickActions';

const Extras = memo(({ ticket, now }) => {
  const { t } = useTranslation('tickets');
  const visit = visitOf(ticket);

  return (
    <UntilRedrawn ticket={ticket}>
      <TicketMarks
        ticket={ticket}
        now={now}
        caption={visit > 1 && t('visit', { visit })}
      />
      <QuickActions ticket={ticket} />
    </UntilRedrawn>
  );
});

/** Who, where and when, with the things that an engineer does most. */
export const Summary = ({ ticket }) => {
  const now = useNow();
  // Nothing but the status holds up a step's paint.
  const laterTicket = useLater(ticket, ticket);

  return (
    <Card>
      <Row wrap spread gap="xs">
        <Text variant="title" color="accent">
          {formatWindow(ticket, now)}
        </Text>
        <StatusBadge ticket={ticket} />
      </Row>
      <Column gap="xs">
        <Text selectable role="heading" aria-level={2} variant="heading">
          {ticket.customerName}
        </Text>
        <Text numberOfLines={3}>{formatAddress(ticket.siteAddress)}</Text>
      </Column>
      <Extras ticket={laterTicket} now={now} />
    </Card>
  );
};
