import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Badge, Button, ProgressBar } from '../../controls';
import {
  retryUpload,
  selectUploadProgress,
  selectUploadState,
} from '../../store/media';

const LOOKS = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  uploading: { tone: 'info' },
  done: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  discarded: { tone: 'neutral', icon: 'cancel' },
};

export const UploadStatus = ({ id }) => {
  const { t } = useTranslation('media');
  const dispatch = useDispatch();
  const uploadState = useSelector(state => selectUploadState(state, id));
  const progress = useSelector(state => selectUploadProgress(state, id));
  const label = t(`upload.${uploadState}`);

  return (
    <>
      {progress !== null && <ProgressBar value={progress} label={label} />}
      <Badge soft label={label} {...LOOKS[uploadState]} />
      {uploadState === 'failed' && (
        <Button
          variant="outlined"
          title={t('retry')}
          onPress={() => dispatch(retryUpload(id))}
        />
      )}
    </>
  );
};
