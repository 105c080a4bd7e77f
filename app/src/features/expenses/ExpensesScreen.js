import { formatMoney } from '@fieldjob/domain/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, EmptyState, List, Screen } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { formatMonth } from '../../locales/format';
import { selectExpenseMonths } from '../../store/expenses/selectors';
import { makeStyles } from '../../theme';
import { ExpenseRow } from './ExpenseRow';

const ExpenseCard = ({ expense }) => {
  const styles = useStyles();

  return (
    <Card flush>
      <ExpenseRow expense={expense} style={styles.row} />
    </Card>
  );
};

const renderExpense = ({ item }) => <ExpenseCard expense={item} />;

export const ExpensesScreen = ({ navigation }) => {
  const { t } = useTranslation('expenses');
  const refresh = useRefresh();
  const { unfinished, months } = useSelector(selectExpenseMonths);
  const sections = useMemo(
    () =>
      [
        { title: t('state.unfinished'), data: unfinished },
        ...months.map(({ month, totalPence, expenses }) => ({
          title: formatMonth(`${month}-01`),
          detail: t('total', { total: formatMoney(totalPence) }),
          data: expenses,
        })),
      ].filter(({ data }) => data.length > 0),
    [unfinished, months, t],
  );

  const add = () => navigation.navigate('Expense');

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button large icon="plus" title={t('add')} onPress={add} />}
    >
      <List
        sections={sections}
        renderItem={renderExpense}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { padding: spacing.md, paddingVertical: spacing.md },
}));
