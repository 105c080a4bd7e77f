import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ChoiceGroup, ConfirmSheet, TextField } from '../../controls';
import { useFocusOnError } from '../../hooks/useFocusOnError';
import { problemsByField } from '../../locales/problemText';
import { stopJob } from '../../store/forms/thunks';

/** Submits the assessment `form` as a stop. It asks only for a reason. */
export const StopJobSheet = ({ form, onStopped, onClose }) => {
  const { t } = useTranslation('risk');
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState();
  const field = useFocusOnError(error);
  const reason = [chosen, typed.trim()].filter(Boolean).join(': ');
  const usualReasons = t('stop.reasons', { returnObjects: true });

  const stop = async () => {
    const { saved, problems } = await dispatch(stopJob(form, reason));
    if (saved) onStopped();
    else setError(problemsByField(problems).stopReason);
  };

  return (
    <ConfirmSheet
      danger
      title={t('stop.title')}
      message={t('stop.message')}
      confirmLabel={t('stop.title')}
      keepOpen={reason !== ''}
      onConfirm={stop}
      onClose={onClose}
    >
      <ChoiceGroup
        hideLabel
        label={t('stop.usualReasons')}
        options={usualReasons.map(label => ({
          label,
          value: label,
          tone: 'danger',
        }))}
        value={chosen}
        onChange={next => setChosen(next === chosen ? undefined : next)}
      />
      <TextField
        ref={field}
        label={t(chosen ? 'stop.details' : 'stop.reason')}
        value={typed}
        maxLength={2000}
        error={reason ? undefined : error}
        onChangeText={setTyped}
      />
    </ConfirmSheet>
  );
};
