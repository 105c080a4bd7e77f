import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { showToast } from '../controls';
import { selectSaveFailures } from '../store/syncStatus';

export const useSaveFailureToast = () => {
  const { t } = useTranslation();
  const failures = useSelector(selectSaveFailures);
  const shown = useRef(failures);

  useEffect(() => {
    if (failures > shown.current) {
      showToast(t('saveFailed.title'), {
        message: t('saveFailed.message'),
        tone: 'danger',
      });
    }
    shown.current = failures;
  }, [failures, t]);
};
