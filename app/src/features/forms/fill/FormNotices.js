import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectEarlierStop } from '../../../store/forms/filling';
import { EarlierStop } from '../../risk/VisitRisks';
import { RefusalBanner } from '../../shared/RefusalBanner';

/** What to know before answering: a refusal, or that this site was once stopped. */
export const FormNotices = memo(({ form, isAssessment }) => {
  const { t } = useTranslation('forms');
  const earlierStop = useSelector(state => selectEarlierStop(state, form));

  return (
    <>
      <RefusalBanner
        collection="submissions"
        id={form.id}
        title={t('refused.title')}
        advice={t('refused.advice')}
      />
      {isAssessment && earlierStop && <EarlierStop stop={earlierStop} />}
    </>
  );
});
