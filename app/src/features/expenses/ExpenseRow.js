import { isCounted } from '@fieldjob/domain/expenses';
import { formatMoney } from '@fieldjob/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Badge,
  Column,
  FieldError,
  IconDisc,
  Row,
  Text,
  Touchable,
} from '../../controls';
import { formatRelativeDay } from '../../locales/format';
import { problemText } from '../../locales/problemText';
import { selectMedia } from '../../store/media';
import { selectUnsentWrite } from '../../store/outbox';
import { makeStyles } from '../../theme';
import { SyncBadge } from '../shared/SyncBadge';
import { CATEGORY_ICONS, STATE_TONES } from './looks';

export const ExpenseRow = ({ expense, style }) => {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, category, merchant, date, amountPence, receiptMediaId } = expense;
  const unsent = useSelector(state => selectUnsentWrite(state, 'expenses', id));
  const hasReceiptFailed = useSelector(
    state => selectMedia(state, receiptMediaId)?.uploadState === 'failed',
  );
  const kind = category ? t(`category.${category}`) : t('one');
  const details = [merchant && kind, date && formatRelativeDay(date)];

  const open = () => navigation.navigate('Expense', { expenseId: id });

  return (
    <Touchable style={[styles.row, style]} onPress={open}>
      <IconDisc name={CATEGORY_ICONS[category ?? 'other']} size={40} />
      <Column grow gap="xs">
        <Row wrap style={styles.top}>
          <Text variant="title" numberOfLines={2} style={styles.name}>
            {merchant || kind}
          </Text>
          {amountPence !== null && (
            <Text variant="title" style={!isCounted(expense) && styles.struck}>
              {formatMoney(amountPence)}
            </Text>
          )}
        </Row>
        <Row wrap spread gap="xs">
          <Text variant="secondary" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {unsent ? (
            <SyncBadge collection="expenses" id={id} />
          ) : (
            <Badge
              label={t(`state.${expense.state}`)}
              tone={STATE_TONES[expense.state]}
            />
          )}
        </Row>
        {unsent?.problem && (
          <FieldError standing message={problemText(unsent.problem)} />
        )}
        {hasReceiptFailed && (
          <FieldError standing message={t('receiptFailed')} />
        )}
      </Column>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, textRoom }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  top: { alignItems: 'flex-start', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(100) },
  struck: { color: colors.muted, textDecorationLine: 'line-through' },
}));
