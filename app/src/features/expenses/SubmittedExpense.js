import { formatMoney } from '@fieldjob/domain/money';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Card, DetailRow, Rows, Screen, Text } from '../../controls';
import { formatDate } from '../../locales/format';
import { selectSyncState } from '../../store/outbox';
import { MediaGrid } from '../media/MediaGrid';
import { useTicketName } from '../shared/useTicketName';
import { STATE_TONES } from './looks';

const Outcome = ({ expense: { id, state: decision, decidedAt } }) => {
  const { t } = useTranslation('expenses');
  const isSent = useSelector(
    state => selectSyncState(state, 'expenses', id) === 'synced',
  );

  return isSent ? (
    <Banner
      tone={STATE_TONES[decision]}
      title={t(`state.${decision}`)}
      message={t(`outcome.${decision}`, {
        date: decidedAt && formatDate(decidedAt),
      })}
    />
  ) : (
    <Banner
      tone="warning"
      icon="clock-outline"
      title={t('syncState.waiting')}
      message={t('outcome.waiting')}
    />
  );
};

export const SubmittedExpense = ({ expense }) => {
  const { t } = useTranslation('expenses');
  const ticketName = useTicketName(expense.ticketId);
  const details = Object.entries({
    vat: formatMoney(expense.vatPence),
    category: t(`category.${expense.category}`),
    date: formatDate(expense.date),
    merchant: expense.merchant,
    ticket: expense.ticketId && ticketName,
    notes: expense.notes,
  }).filter(([, value]) => value);

  return (
    <Screen title={t('one')}>
      <Outcome expense={expense} />
      <Card>
        <Rows>
          <DetailRow label={t('field.amount')}>
            <Text variant="hero">{formatMoney(expense.amountPence)}</Text>
          </DetailRow>
          {details.map(([name, value]) => (
            <DetailRow key={name} label={t(`field.${name}`)} value={value} />
          ))}
        </Rows>
      </Card>
      <Card title={t('field.receipt')}>
        {expense.receiptMediaId ? (
          <MediaGrid mediaIds={[expense.receiptMediaId]} />
        ) : (
          <Text color="muted">{t('noReceipt')}</Text>
        )}
      </Card>
    </Screen>
  );
};
