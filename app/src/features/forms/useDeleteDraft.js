import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasDraft } from '../../store/forms/selectors';
import { deleteFormDraft } from '../../store/forms/thunks';
import { useDeleteAction } from '../shared/useDeleteAction';

export const useDeleteDraft = form => {
  const { t } = useTranslation('forms');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasDraft = useSelector(state => selectHasDraft(state, form));

  return useDeleteAction({
    enabled: hasDraft,
    label: t('deleteDraft.action'),
    title: t('deleteDraft.title'),
    message: t('deleteDraft.message'),
    onDelete: () => {
      navigation.goBack();
      dispatch(deleteFormDraft(form));
    },
  });
};
