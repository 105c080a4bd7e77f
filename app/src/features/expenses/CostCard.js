import { useTranslation } from 'react-i18next';
import { Card, Column, Field, Row } from '../../controls';
import { makeStyles } from '../../theme';
import { MediaPicker } from '../media/MediaPicker';
import { MoneyField } from './MoneyField';

export const COST_FIELDS = ['amountPence', 'vatPence', 'receiptMediaId'];

export const CostCard = ({ draft, errors, onChange }) => {
  const { t } = useTranslation('expenses');
  const styles = useStyles();

  return (
    <Card>
      <Column gap="lg">
        <Row wrap gap="md" style={styles.pair}>
          <MoneyField
            required
            label={t('field.amount')}
            value={draft.amount}
            error={errors.amountPence}
            style={styles.half}
            onChangeText={amount => onChange({ amount })}
          />
          <MoneyField
            label={t('field.vat')}
            value={draft.vat}
            error={errors.vatPence}
            style={styles.half}
            onChangeText={vat => onChange({ vat })}
          />
        </Row>
        <Field label={t('field.receipt')} error={errors.receiptMediaId}>
          <MediaPicker
            crop
            max={1}
            label={t('field.receipt')}
            owner={{ ownerType: 'expense', ownerId: draft.id }}
            mediaIds={[draft.receiptMediaId].filter(Boolean)}
            onChange={([receiptMediaId]) => onChange({ receiptMediaId })}
          />
        </Field>
      </Column>
    </Card>
  );
};

const useStyles = makeStyles(({ textRoom }) => ({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(120) },
}));
