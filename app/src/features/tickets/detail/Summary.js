import { visitOf } from '@fieldjob/domain/ticketStatus';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text, useLater } from '../../../controls';
import { useNow } from '../../../hooks/useNow';
import { formatAddress, formatWindow } from '../../../locales/format';
import { StatusBadge, TicketMarks } from '../TicketBadges';
import { QuickActions } from './QuickActions';

/** Who, where and when, with the things that an engineer does most. */
export const Summary = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const now = useNow();
  // The actions look the same after a step, so they need not hold up its paint.
  const ticketOfActions = useLater(ticket, ticket);
  const visit = visitOf(ticket);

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
      <TicketMarks
        ticket={ticket}
        now={now}
        caption={visit > 1 && t('visit', { visit })}
      />
      <QuickActions ticket={ticketOfActions} />
    </Card>
  );
};
