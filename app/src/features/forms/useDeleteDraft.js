import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../controls';
import { selectHasDraft } from '../../store/forms/selectors';
import { deleteFormDraft } from '../../store/forms/thunks';

/** The header's `actions` for deleting a draft, and the `sheet` that asks first. */
export const useDeleteDraft = form => {
  const { t } = useTranslation('forms');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const hasDraft = useSelector(state => selectHasDraft(state, form));
  const label = t('deleteDraft.title');

  const confirm = () => {
    setIsAsking(false);
    navigation.goBack();
    dispatch(deleteFormDraft(form));
  };

  return {
    actions: hasDraft
      ? [{ icon: 'delete-outline', label, onPress: () => setIsAsking(true) }]
      : [],
    sheet: (
      <ConfirmSheet
        danger
        visible={isAsking}
        title={label}
        message={t('deleteDraft.message')}
        confirmLabel={t('delete')}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
};
