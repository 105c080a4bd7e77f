import { hasFailedItem } from '@fieldjob/domain/forms/vehicleCheck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge, Column, IconDisc, Row, Text, Touchable } from '../../controls';
import { formatDateTime } from '../../locales/format';
import {
  selectDelivery,
  selectRefusal,
  selectTemplateOf,
} from '../../store/forms/selectors';
import { makeStyles } from '../../theme';

const LOOKS = {
  due: { tone: 'neutral', icon: 'file-document-outline' },
  draft: { tone: 'warning', icon: 'pencil' },
  refused: { tone: 'danger', icon: 'alert-circle' },
  submitted: { tone: 'success', icon: 'check' },
  go: { tone: 'success', icon: 'shield-check' },
  stop: { tone: 'danger', icon: 'hand-back-right' },
  failed: { tone: 'danger', icon: 'car-wrench' },
};

/** A form in a list, with its state as a badge. */
export const FormRow = ({ name, state, details = [], onPress }) => {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const { tone, icon } = LOOKS[state];
  const word = t(`state.${state}`);
  const subtitle = details.filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={[name, word, subtitle].filter(Boolean).join(', ')}
      disabled={!onPress}
      style={styles.row}
      onPress={onPress}
    >
      <IconDisc name={icon} tone={tone} size={40} />
      <Column grow gap="none">
        <Row spread wrap gap="xs">
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Badge label={word} tone={tone} soft={state === 'due'} />
        </Row>
        {subtitle ? (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
};

export const DraftRow = ({ draft, detail }) => {
  const navigation = useNavigation();
  const template = useSelector(state => selectTemplateOf(state, draft));
  const refusal = useSelector(state => selectRefusal(state, draft));

  return (
    <FormRow
      name={template.name}
      state={refusal ? 'refused' : 'draft'}
      details={[detail]}
      onPress={() => navigation.navigate('Form', { draftId: draft.id })}
    />
  );
};

export const SubmissionRow = ({ submission, detail }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const { id, outcome, templateId, values, submittedAt } = submission;
  const template = useSelector(state => selectTemplateOf(state, submission));
  const delivery = useSelector(state => selectDelivery(state, submission));
  const hasFailed = template && hasFailedItem(template, values);

  return (
    <FormRow
      name={template?.name ?? templateId}
      state={outcome ?? (hasFailed ? 'failed' : 'submitted')}
      details={[
        detail,
        formatDateTime(submittedAt),
        delivery !== 'received' && t(`delivery.${delivery}`),
      ]}
      onPress={() => navigation.navigate('SubmittedForm', { submissionId: id })}
    />
  );
};

const useStyles = makeStyles(({ spacing, target }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: target.main,
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: '100%' },
}));
