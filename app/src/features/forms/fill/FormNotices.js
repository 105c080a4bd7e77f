import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Text } from '../../../controls';
import { selectEarlierStop } from '../../../store/forms/filling';
import { selectRefusal } from '../../../store/forms/selectors';
import { EarlierStop } from '../../risk/VisitRisks';

/** What to know before answering: a refusal, or that this site was once stopped. */
export const FormNotices = ({ form, isAssessment }) => {
  const { t } = useTranslation('forms');
  const refusal = useSelector(state => selectRefusal(state, form));
  const earlierStop = useSelector(state => selectEarlierStop(state, form));

  return (
    <>
      {refusal && (
        <Banner
          tone="danger"
          title={t('refused.title')}
          message={refusal.message}
        >
          <Text variant="secondary">{t('refused.advice')}</Text>
        </Banner>
      )}
      {isAssessment && earlierStop && <EarlierStop stop={earlierStop} />}
    </>
  );
};
