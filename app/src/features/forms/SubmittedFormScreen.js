import { stopCauses } from '@fieldjob/domain/forms/risk';
import { hasFailedItem } from '@fieldjob/domain/forms/vehicleCheck';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../controls';
import { selectTemplateOf } from '../../store/forms/selectors';
import { selectRecord } from '../../store/records';
import { OutcomeBanner } from '../risk/OutcomeBanner';
import { MissingForm } from './MissingForm';
import { AnswersPage } from './read/AnswersPage';
import { RecordDetails } from './read/RecordDetails';

const DETAILS_HEIGHT = 250;

export const SubmittedFormScreen = ({ route }) => {
  const { t } = useTranslation('vehicles');
  const submission = useSelector(state =>
    selectRecord(state, 'submissions', route.params.submissionId),
  );
  const template = useSelector(
    state => submission && selectTemplateOf(state, submission),
  );

  if (!template) return <MissingForm />;
  return (
    <AnswersPage
      form={submission}
      template={template}
      minHeightAround={DETAILS_HEIGHT}
    >
      {submission.outcome && (
        <OutcomeBanner causes={stopCauses(template, submission)} />
      )}
      {hasFailedItem(template, submission.values) && (
        <Banner tone="danger" icon="car-wrench" message={t('flagged')} />
      )}
      <RecordDetails submission={submission} template={template} />
    </AnswersPage>
  );
};
