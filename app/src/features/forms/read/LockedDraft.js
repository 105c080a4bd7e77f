import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../controls';
import { selectFormDraft } from '../../../store/forms/filling';
import { useDeleteDraft } from '../useDeleteDraft';
import { AnswersPage } from './AnswersPage';

export const LockedDraft = ({ form, template, lock }) => {
  const { t } = useTranslation('forms');
  const draft = useSelector(state => selectFormDraft(state, form));
  const { actions, sheet } = useDeleteDraft(form);

  return (
    <>
      <AnswersPage form={draft} template={template} actions={actions}>
        <Banner
          tone="warning"
          icon="lock"
          title={t('lock.title')}
          message={t(`lock.${lock}`)}
        />
      </AnswersPage>
      {sheet}
    </>
  );
};
