import { useTranslation } from 'react-i18next';
import {
  announce,
  ChoiceGroup,
  ConfirmSheet,
  Field,
  showToast,
  TextField,
} from '../../../controls';
import { useFocusOnError } from '../../../hooks/useFocusOnError';
import { MediaPicker } from '../../media/MediaPicker';
import { useNoteDraft } from './useNoteDraft';

/** A work note, or the reason for declining or for not finishing. Closing it keeps a draft. */
export const NoteSheet = ({ ticket, kind, onClose }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'manage' });
  const { note, errors, change, send } = useNoteDraft(ticket, kind);
  const field = useFocusOnError(errors.body);
  const isCannotFinish = kind === 'no_access' || kind === 'parts_needed';
  const reasons = t(`${kind}.reasons`, {
    returnObjects: true,
    defaultValue: [],
  });
  const hasOwnWords = note.body !== '' && !reasons.includes(note.body);

  const confirm = async () => {
    if (!(await send({ withPosition: isCannotFinish }))) return;
    onClose();
    if (kind !== 'note') announce(t(`hold.${kind}`, { keyPrefix: '' }));
    showToast(t(`${kind}.done`));
  };

  return (
    <ConfirmSheet
      title={t(`${kind}.title`)}
      message={isCannotFinish && t('withPosition')}
      confirmLabel={t(`${kind}.confirm`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {reasons.length > 0 && !hasOwnWords && (
        <ChoiceGroup
          stacked
          hideLabel
          label={t('commonReasons')}
          options={reasons.map(reason => ({ value: reason, label: reason }))}
          value={note.body}
          onChange={body => change({ body: body ?? '' })}
        />
      )}
      <TextField
        ref={field}
        multiline
        label={t(`${kind}.label`)}
        value={note.body}
        error={errors.body}
        onChangeText={body => change({ body })}
      />
      {kind !== 'declined' && (
        <Field label={t('photos')} error={errors.mediaIds}>
          <MediaPicker
            label={t('photos')}
            owner={{ ownerType: 'form', ownerId: note.id }}
            mediaIds={note.mediaIds}
            onChange={mediaIds => change({ mediaIds })}
          />
        </Field>
      )}
    </ConfirmSheet>
  );
};
