import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Button,
  ButtonRow,
  Column,
  ConfirmSheet,
  Text,
} from '../../controls';
import { discardWrite, retryWrite } from '../../store/outbox';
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

export const RefusedWrite = ({
  write: { clientId, collection, record, problem },
}) => {
  const { t } = useTranslation('settings', { keyPrefix: 'refused' });
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ticketName = useTicketName(record.ticketId);
  const [isConfirming, setConfirming] = useState(false);

  const open = () => navigation.navigate(...PLACES[collection](record));

  return (
    <Banner tone="danger" title={t('title', { what: t(`kind.${collection}`) })}>
      <Column>
        {record.ticketId ? <Text variant="strong">{ticketName}</Text> : null}
        <Text>{problem.message}</Text>
        <Button title={t('open')} onPress={open} />
        <ButtonRow>
          <Button
            variant="outlined"
            title={t('retry')}
            onPress={() => dispatch(retryWrite(clientId))}
          />
          <Button
            variant="dangerOutlined"
            title={t('discard')}
            onPress={() => setConfirming(true)}
          />
        </ButtonRow>
      </Column>
      <ConfirmSheet
        danger
        visible={isConfirming}
        title={t('confirm.title')}
        message={t('confirm.message')}
        confirmLabel={t('discard')}
        onConfirm={() => dispatch(discardWrite(clientId))}
        onClose={() => setConfirming(false)}
      />
    </Banner>
  );
};
