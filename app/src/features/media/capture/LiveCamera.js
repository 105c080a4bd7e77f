import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Box, FieldError, IconButton, Row } from '../../../controls';
import { Viewfinder } from '../../../device/media/Viewfinder';
import { makeStyles } from '../../../theme';
import { Stage } from '../Stage';
import { RecordingClock } from './RecordingClock';
import { Shutter } from './Shutter';

/** Its controls show at once, and the picture when it `isAllowed`. */
export const LiveCamera = ({
  kind,
  isAllowed,
  sound,
  onBusy,
  onCapture,
  onError,
}) => {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const viewfinder = useRef(null);
  const [camera, setCamera] = useState(null);
  const [torch, setTorch] = useState(false);
  const [startedAt, setStartedAt] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isVideo = kind === 'video';
  const isRecording = isVideo && startedAt !== null;
  const isExposing = !isVideo && startedAt !== null;
  const videoAction = isRecording ? 'camera.stop' : 'camera.start';

  const capture = async () => {
    const { takePhoto, startRecording } = viewfinder.current;
    setHasFailed(false);
    setStartedAt(Date.now());
    onBusy(true);
    try {
      onCapture(await (isVideo ? startRecording() : takePhoto()));
    } catch {
      setHasFailed(true);
      setStartedAt(null);
    }
    onBusy(false);
  };
  const stop = () => viewfinder.current.stopRecording();

  const controls = (
    <>
      {hasFailed && <FieldError message={t(`${kind}.captureFailed`)} />}
      {isVideo && isAllowed && !sound && (
        <Banner tone="warning" message={t('camera.silent')} />
      )}
      {isVideo && <RecordingClock startedAt={startedAt} />}
      <Row>
        <Box style={styles.side} />
        <Shutter
          label={t(isVideo ? videoAction : 'camera.shutter')}
          isVideo={isVideo}
          isRecording={isRecording}
          disabled={!camera || isExposing}
          onPress={isRecording ? stop : capture}
        />
        <Box style={styles.side}>
          {camera?.hasTorch && (
            <IconButton
              role="switch"
              aria-checked={torch}
              icon={torch ? 'flashlight' : 'flashlight-off'}
              label={t('camera.torch')}
              color={torch ? 'warning' : 'text'}
              style={styles.torch}
              onPress={() => setTorch(!torch)}
            />
          )}
        </Box>
      </Row>
    </>
  );

  return (
    <Stage footer={controls}>
      {isAllowed && (
        <Viewfinder
          ref={viewfinder}
          mode={kind}
          sound={sound}
          torch={torch}
          style={styles.viewfinder}
          onReady={setCamera}
          onError={onError}
        />
      )}
    </Stage>
  );
};

const useStyles = makeStyles(({ colors, target }) => ({
  viewfinder: { flex: 1 },
  side: { flex: 1, alignItems: 'center' },
  torch: {
    width: target.main,
    height: target.main,
    borderRadius: target.main / 2,
    backgroundColor: colors.input,
  },
}));
