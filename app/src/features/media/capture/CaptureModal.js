import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../controls';
import { MediaModal } from '../MediaModal';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';

/** The camera, then a look at what it took. A `picked` file starts at the look. */
export const CaptureModal = ({ kind, picked, crop, onUse, onClose }) => {
  const { t } = useTranslation('media');
  const [file, setFile] = useState(picked);
  const [isCapturing, setCapturing] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const hasWork = isCapturing || Boolean(file);
  const reviewTitle = crop ? 'crop.title' : `${kind}.review`;

  const use = async finished => {
    const isKept = await onUse(finished);
    if (isKept) onClose();
    return isKept;
  };

  return (
    <MediaModal
      title={t(file ? reviewTitle : `${kind}.capture`)}
      keepOpen={hasWork}
      onClose={hasWork ? () => setAsking(true) : onClose}
    >
      {file ? (
        <ReviewStep
          kind={kind}
          file={file}
          crop={crop}
          onRetake={() => setFile(null)}
          onUse={use}
        />
      ) : (
        <CameraStep kind={kind} onBusy={setCapturing} onCapture={setFile} />
      )}
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t(`${kind}.confirmDiscard`)}
        confirmLabel={t('common:discard')}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </MediaModal>
  );
};
