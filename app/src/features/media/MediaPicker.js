import { LIMITS } from '@fieldjob/domain/limits';
import { checkVideo } from '@fieldjob/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ButtonRow, Column, FieldError, Text } from '../../controls';
import { pickPhotos, pickVideo } from '../../device/media/picker';
import { problemText } from '../../locales/problemText';
import { CaptureModal } from './capture/CaptureModal';
import { RemoveButton } from './RemoveButton';
import { useMediaList } from './useMediaList';
import { Gallery } from './view/Gallery';

const pickFiles = async (kind, room) =>
  kind === 'video' ? [await pickVideo()].filter(Boolean) : pickPhotos(room);

/**
 * A draft's photos or videos, from the camera or the library. `label` only names
 * it, so wrap it in a Field to show one. `crop` suits a single photo.
 */
export const MediaPicker = ({
  kind = 'photo',
  mediaIds = [],
  onChange,
  owner,
  max = LIMITS.photosPerField,
  crop,
  label,
}) => {
  const { t } = useTranslation('media');
  const { add, remove } = useMediaList({ mediaIds, onChange, owner });
  const [capture, setCapture] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState(null);
  const total = mediaIds.length;
  const isFull = total >= max;

  const openCapture = picked => {
    Keyboard.dismiss();
    setError(null);
    setCapture({ picked });
  };
  const accept = async files => {
    const [problem] = kind === 'video' ? files.flatMap(checkVideo) : [];
    if (problem) setError(problemText(problem));
    else if (crop && files.length > 0) openCapture(files[0]);
    else if (!(await add(files))) setError(t('notKept'));
  };
  const pick = async () => {
    setError(null);
    setIsPicking(true);
    await pickFiles(kind, max - total).then(accept, () =>
      setError(t(`${kind}.unreadable`)),
    );
    setIsPicking(false);
  };

  const renderRemove = (id, index) => (
    <RemoveButton kind={kind} number={index + 1} onRemove={() => remove(id)} />
  );

  return (
    <Column role="group" aria-label={label}>
      <Gallery mediaIds={mediaIds} kind={kind} renderExtra={renderRemove} />
      {total > 0 && max > 1 && (
        <Text variant="secondary" color="muted">
          {t(isFull ? `${kind}.full` : `${kind}.count`, { total, max })}
        </Text>
      )}
      {!isFull && (
        <ButtonRow>
          <Button
            icon={kind === 'video' ? 'video' : 'camera'}
            title={t(`${kind}.capture`)}
            disabled={isPicking}
            onPress={() => openCapture()}
          />
          <Button
            variant="outlined"
            icon="image-multiple"
            title={t('library')}
            busy={isPicking}
            onPress={pick}
          />
        </ButtonRow>
      )}
      <FieldError message={error} />
      {capture && (
        <CaptureModal
          kind={kind}
          picked={capture.picked}
          crop={crop}
          onUse={file => add([file])}
          onClose={() => setCapture(null)}
        />
      )}
    </Column>
  );
};
