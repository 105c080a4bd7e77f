import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../controls';
import {
  canOpenSettings,
  isAllowed,
  openSettings,
  requestPermission,
} from '../../../device/permissions';
import { usePermission } from '../../../hooks/usePermission';
import { Stage } from '../Stage';
import { LiveCamera } from './LiveCamera';

const askFor = async kind => {
  const isOpen = isAllowed(await requestPermission('camera'));
  if (isOpen && kind === 'video') await requestPermission('microphone');
};

/** The camera once it is allowed and working, or else how to make it so. */
export const CameraStep = ({ kind, onBusy, onCapture }) => {
  const { t } = useTranslation('media');
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const [hasAsked, setHasAsked] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  const isKnown = hasAsked && camera.status !== null;

  const tryAgain = {
    title: t('tryAgain'),
    onPress: () => {
      setIsBroken(false);
      setHasAsked(false);
    },
  };
  const goToSettings = {
    title: t('openSettings'),
    onPress: () => openSettings('camera'),
  };

  useEffect(() => {
    if (!hasAsked) askFor(kind).finally(() => setHasAsked(true));
  }, [hasAsked, kind]);

  if (!isKnown || (camera.allowed && !isBroken)) {
    return (
      <LiveCamera
        kind={kind}
        isAllowed={isKnown}
        sound={microphone.allowed}
        onBusy={onBusy}
        onCapture={onCapture}
        onError={() => setIsBroken(true)}
      />
    );
  }
  return (
    <Stage>
      {isBroken || camera.status === 'unavailable' ? (
        <EmptyState
          icon="camera-off"
          title={t('camera.unavailable')}
          message={t('camera.unavailableHint')}
          action={tryAgain}
        />
      ) : (
        <EmptyState
          icon="camera-lock"
          title={t('camera.denied')}
          message={t(
            canOpenSettings
              ? 'camera.deniedInSettings'
              : 'camera.deniedInBrowser',
          )}
          action={canOpenSettings ? goToSettings : tryAgain}
        />
      )}
    </Stage>
  );
};
