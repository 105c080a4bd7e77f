import { totalPence } from '@fieldjob/domain/expenses';
import { formatMoney } from '@fieldjob/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, Row, Rows, Text } from '../../controls';
import {
  isFinished,
  selectTicketExpenses,
} from '../../store/expenses/selectors';
import { ExpenseRow } from './ExpenseRow';

export const TicketExpenses = ({ ticketId }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const expenses = useSelector(state => selectTicketExpenses(state, ticketId));
  const total = totalPence(expenses.filter(isFinished));

  return (
    <Card>
      <Row wrap spread>
        <Text role="heading" aria-level={2} variant="title">
          {t('title')}
        </Text>
        {total > 0 && (
          <Text color="muted">{t('total', { total: formatMoney(total) })}</Text>
        )}
      </Row>
      {expenses.length > 0 && (
        <Rows>
          {expenses.map(expense => (
            <ExpenseRow key={expense.id} expense={expense} />
          ))}
        </Rows>
      )}
      <Button
        variant="outlined"
        icon="plus"
        title={t('add')}
        onPress={() => navigation.navigate('Expense', { ticketId })}
      />
    </Card>
  );
};
