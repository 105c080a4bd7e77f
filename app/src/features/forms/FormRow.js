import { hasFailedItem } from '@fieldjob/domain/forms/vehicleCheck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge, ListRow } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { selectRefusal, selectTemplateOf } from '../../store/forms/selectors';
import { selectSyncState } from '../../store/outbox';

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
  const { tone, icon } = LOOKS[state];
  const word = t(`state.${state}`);
  const subtitle = details.filter(Boolean).join(' · ');

  return (
    <ListRow
      aria-label={[name, word, subtitle].filter(Boolean).join(', ')}
      title={name}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      trailing={<Badge label={word} tone={tone} soft={state === 'due'} />}
      chevron={false}
      onPress={onPress}
    />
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
  const isSent = useSelector(
    state => selectSyncState(state, 'submissions', id) === 'synced',
  );
  const hasFailed = template && hasFailedItem(template, values);

  return (
    <FormRow
      name={template?.name ?? templateId}
      state={outcome ?? (hasFailed ? 'failed' : 'submitted')}
      details={[detail, formatDateTime(submittedAt), !isSent && t('unsent')]}
      onPress={() => navigation.navigate('SubmittedForm', { submissionId: id })}
    />
  );
};
