import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, showToast, TextField } from '../../controls';
import { selectTypedNote } from '../../store/timesheet/selectors';
import { saveNote, typeNote } from '../../store/timesheet/thunks';

export const EntryNote = ({ entry }) => {
  const { t } = useTranslation('timesheet');
  const dispatch = useDispatch();
  const typed = useSelector(state => selectTypedNote(state, entry.id));

  const keep = async () => {
    const { saved } = await dispatch(saveNote());
    if (saved) showToast(t('note.saved'));
  };

  return (
    <>
      <TextField
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={typed ?? entry.note ?? ''}
        onChangeText={text => dispatch(typeNote(entry.id, text))}
      />
      {typed !== undefined && (
        <Button variant="outlined" title={t('note.save')} onPress={keep} />
      )}
    </>
  );
};
