import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Text } from '../../controls';
import { selectFilling } from '../../store/forms/filling';
import { selectFormLock, selectTemplateOf } from '../../store/forms/selectors';
import { OutcomeBanner } from '../risk/OutcomeBanner';
import { AnswersPage } from './read/AnswersPage';
import { useSubmit } from './useSubmit';

const OUTCOME_AND_FOOTER_HEIGHT = 180;

// Once submitted, the page is on its way out and not worth redrawing.
const isUnchanged = (shown, latest) =>
  shown === latest || latest.draft.state === 'submitted';

/** An assessment's last look before it is submitted. */
export const FormReviewScreen = ({ route, navigation }) => {
  const { form } = route.params;
  const { t } = useTranslation('risk');
  const template = useSelector(state => selectTemplateOf(state, form));
  const { draft, causes } = useSelector(
    state => selectFilling(state, form),
    isUnchanged,
  );
  const lock = useSelector(state => selectFormLock(state, form));
  const isStop = causes.length > 0;
  const { submit } = useSubmit(form, template, isStop);

  // The form beneath says why it can no longer be submitted.
  useEffect(() => {
    if (lock) navigation.goBack();
  }, [lock, navigation]);

  return (
    <AnswersPage
      form={draft}
      template={template}
      title={t('review.title')}
      minHeightAround={OUTCOME_AND_FOOTER_HEIGHT}
      footer={
        <Button
          large
          variant={isStop ? 'danger' : 'primary'}
          title={t('submit')}
          onPress={submit}
        />
      }
    >
      <OutcomeBanner causes={causes} />
      <Text variant="secondary" color="muted">
        {t(isStop ? 'review.stop' : 'review.go')}
      </Text>
    </AnswersPage>
  );
};
