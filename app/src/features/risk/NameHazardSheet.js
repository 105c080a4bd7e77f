import { problem } from '@fieldjob/domain/problems';
import { isBlank } from '@fieldjob/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField } from '../../controls';
import { problemText } from '../../locales/problemText';

const MAX_NAME_LENGTH = 120;

export const NameHazardSheet = ({ onName, onClose }) => {
  const { t } = useTranslation('risk');
  const [name, setName] = useState('');
  const [isTried, setIsTried] = useState(false);

  const confirm = () => (isBlank(name) ? setIsTried(true) : onName(name));

  return (
    <ConfirmSheet
      title={t('hazard.add')}
      confirmLabel={t('hazard.next')}
      keepOpen={name !== ''}
      onConfirm={confirm}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('hazard.name')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        error={isTried && isBlank(name) && problemText(problem('required'))}
        onChangeText={setName}
        onSubmitEditing={confirm}
      />
    </ConfirmSheet>
  );
};
