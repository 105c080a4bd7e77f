import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner, ConfirmSheet } from '../../controls';
import { submitJourney } from '../../store/journeys/thunks';

export const SubmitAll = ({ journeys }) => {
  const { t } = useTranslation('mileage');
  const dispatch = useDispatch();
  const [isAsking, setAsking] = useState(false);
  const count = journeys.length;

  const submit = async () => {
    setAsking(false);
    for (const { id } of journeys) await dispatch(submitJourney(id));
  };

  return (
    <Banner
      title={t('waiting.title', { count })}
      message={t('waiting.message')}
      action={{
        title: t('waiting.action', { count }),
        onPress: () => setAsking(true),
      }}
    >
      <ConfirmSheet
        visible={isAsking}
        title={t('waiting.question', { count })}
        message={t('waiting.warning')}
        confirmLabel={t('submit')}
        onConfirm={submit}
        onClose={() => setAsking(false)}
      />
    </Banner>
  );
};
