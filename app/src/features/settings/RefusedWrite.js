import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, ButtonRow, Column, Text } from '../../controls';
import { discardWrite, retryWrite, selectCanRetry } from '../../store/outbox';
import { DiscardButton } from '../shared/DiscardButton';
import { useTicketName } from '../shared/useTicketName';

const toTicket = ({ ticketId }) => ['Ticket', { ticketId }];

// Where each kind of record can be put right.
const PLACES = {
  statusEvents: toTicket,
  ticketNotes: toTicket,
  submissions: ({ templateId, ticketId, vehicleId }) => [
    'Form',
    { templateId, ticketId, vehicleId },
  ],
  messages: ({ threadId }) => ['Thread', { threadId }],
  messageReads: () => ['Messages'],
  expenses: () => ['Expenses'],
  journeys: () => ['Mileage'],
  timeEntries: () => ['Timesheet'],
  leave: () => ['Leave'],
};

export const RefusedWrite = ({ write }) => {
  const { clientId, collection, record, problem } = write;
  const { t } = useTranslation('settings', { keyPrefix: 'refused' });
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ticketName = useTicketName(record.ticketId);
  const canRetry = useSelector(state => selectCanRetry(state, write));

  const open = () => navigation.navigate(...PLACES[collection](record));

  return (
    <Banner
      tone="danger"
      title={t('title', {
        what: t(`kind.${collection}`, { context: record.status }),
      })}
    >
      <Column>
        {record.ticketId ? <Text variant="strong">{ticketName}</Text> : null}
        <Text>{problem.message}</Text>
        <Button title={t('open')} onPress={open} />
        <ButtonRow>
          {canRetry ? (
            <Button
              variant="outlined"
              title={t('retry')}
              onPress={() => dispatch(retryWrite(clientId))}
            />
          ) : null}
          <DiscardButton onDiscard={() => dispatch(discardWrite(clientId))} />
        </ButtonRow>
      </Column>
    </Banner>
  );
};
