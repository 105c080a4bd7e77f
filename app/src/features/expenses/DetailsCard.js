import { localDate } from '@fieldjob/domain/dates';
import { EXPENSE_CATEGORIES } from '@fieldjob/domain/expenses';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceGroup, Column, TextField } from '../../controls';
import { useNow } from '../../hooks/useNow';
import { DateField } from '../shared/DateField';
import { TicketPicker } from '../shared/TicketPicker';

export const DetailsCard = ({ draft, errors, onChange }) => {
  const { t } = useTranslation('expenses');
  const today = localDate(useNow());
  const categories = EXPENSE_CATEGORIES.map(value => ({
    value,
    label: t(`category.${value}`),
  }));

  return (
    <Card>
      <Column gap="lg">
        <ChoiceGroup
          required
          label={t('field.category')}
          options={categories}
          value={draft.category}
          error={errors.category}
          onChange={category => onChange({ category })}
        />
        <DateField
          label={t('field.date')}
          value={draft.date}
          max={today}
          error={errors.date}
          onChange={date => onChange({ date })}
        />
        <TextField
          label={t('field.merchant')}
          autoCapitalize="words"
          value={draft.merchant ?? ''}
          onChangeText={merchant => onChange({ merchant })}
        />
        <TicketPicker
          value={draft.ticketId}
          onChange={ticketId => onChange({ ticketId })}
        />
        <TextField
          multiline
          label={t('field.notes')}
          value={draft.notes ?? ''}
          onChangeText={notes => onChange({ notes })}
        />
      </Column>
    </Card>
  );
};
