import { metersFromSite } from '@fieldjob/domain/geo';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card, Row, Text } from '../../controls';
import {
  formatAddress,
  formatTimeRange,
  formatWindow,
} from '../../locales/format';
import { makeStyles } from '../../theme';
import { distanceText } from '../location/distanceText';
import { PRIORITY_LOOKS } from './looks';
import { StatusBadge, TicketMarks } from './TicketBadges';

/** `withDay` is for a card under no day's heading, and `here` adds how far away it is. */
export const TicketCard = memo(
  ({ ticket, now, withDay, here, large, footer }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const meters = metersFromSite(ticket, here);
    const when = withDay
      ? formatWindow(ticket, now)
      : formatTimeRange(ticket.scheduledStart, ticket.scheduledEnd, now);

    const destination = ['Ticket', { ticketId: ticket.id }];

    return (
      <Card
        tone={isOpen(ticket) && PRIORITY_LOOKS[ticket.priority].edge}
        footer={footer}
        onPressIn={() => navigation.preload(...destination)}
        onPress={() => navigation.navigate(...destination)}
      >
        <Row wrap spread gap="xs">
          <Text variant="label" color={isOpen(ticket) ? 'accent' : 'muted'}>
            {meters >= 0 ? `${when} · ${distanceText(meters)}` : when}
          </Text>
          <StatusBadge ticket={ticket} />
        </Row>
        <Text
          variant={large ? 'heading' : 'title'}
          numberOfLines={2}
          style={styles.customer}
        >
          {ticket.customerName}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {formatAddress(ticket.siteAddress)}
        </Text>
        {large && ticket.description ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {ticket.description}
          </Text>
        ) : null}
        <TicketMarks ticket={ticket} now={now} caption={ticket.reference} />
      </Card>
    );
  },
);

const useStyles = makeStyles(({ spacing }) => ({
  customer: { marginTop: -spacing.xs, marginBottom: -6 },
}));
