import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, FieldError, Text } from '../../../controls';
import { cropPhoto } from '../../../device/media/images';
import { Stage } from '../Stage';
import { FullSize } from '../view/FullSize';
import { CropFrame } from './CropFrame';

/** `onUse` resolves with whether the file was kept. If not, it stays here. */
export const ReviewStep = ({ kind, file, crop, onRetake, onUse }) => {
  const { t } = useTranslation('media');
  const [area, setArea] = useState(null);
  const [progress, setProgress] = useState('waiting');

  const cropAndUse = async () =>
    onUse(area ? await cropPhoto(file, area) : file);
  const use = async () => {
    setProgress('keeping');
    const isKept = await cropAndUse().catch(() => false);
    if (!isKept) setProgress('failed');
  };

  const controls = (
    <>
      {crop && (
        <Text color="muted" style={styles.hint}>
          {t('crop.hint')}
        </Text>
      )}
      {progress === 'failed' && <FieldError message={t('notKept')} />}
      <ButtonRow>
        <Button
          large
          variant="outlined"
          title={t('retake')}
          disabled={progress === 'keeping'}
          onPress={onRetake}
        />
        <Button
          large
          title={t(`${kind}.use`)}
          busy={progress === 'keeping'}
          onPress={use}
        />
      </ButtonRow>
    </>
  );

  return (
    <Stage footer={controls}>
      {crop ? (
        <CropFrame photo={file} onChange={setArea} />
      ) : (
        <FullSize kind={kind} uri={file.uri} label={t(`${kind}.review`)} />
      )}
    </Stage>
  );
};

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
