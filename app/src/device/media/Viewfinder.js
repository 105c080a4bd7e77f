import { LIMITS } from '@fieldjob/domain/limits';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import { appState } from '../appState';
import { savePhoto } from './images';
import { timeRecording, VIDEO_BIT_RATE } from './recording';
import { tempFile } from './tempFile';

const record = async recorder => {
  const readSeconds = timeRecording();
  // Reaching a cap finishes a recording, just as stopping it does.
  const path = await new Promise((resolve, reject) => {
    recorder.startRecording(resolve, reject).catch(reject);
  });
  return tempFile(path, { mime: 'video/mp4', seconds: readSeconds() });
};

export const Viewfinder = ({
  ref,
  mode = 'photo',
  sound = false,
  torch = false,
  onReady,
  onError,
  style,
}) => {
  const [isActive, setIsActive] = useState(true);
  const [hasStarted, setHasStarted] = useState(false);
  const recorder = useRef(null);
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const videoOutput = useVideoOutput({
    fileType: 'mp4',
    targetBitRate: VIDEO_BIT_RATE,
    enableAudio: sound,
  });

  const takePhoto = async () => {
    const photo = await photoOutput.capturePhoto({}, {});
    try {
      return await savePhoto(await photo.toImageAsync());
    } finally {
      photo.dispose();
    }
  };

  const startRecording = async () => {
    recorder.current = await videoOutput.createRecorder({
      maxDuration: LIMITS.videoSeconds,
      maxFileSize: LIMITS.videoBytes,
    });
    return record(recorder.current);
  };

  const stopRecording = async () => {
    if (recorder.current?.isRecording) await recorder.current.stopRecording();
  };

  const handleStarted = () => {
    setHasStarted(true);
    onReady?.({ hasTorch: device.hasTorch });
  };

  useImperativeHandle(ref, () => ({
    takePhoto,
    startRecording,
    stopRecording,
  }));

  useEffect(() => appState.watch(setIsActive), []);

  if (!device) return <View style={style} />;

  // Setting the torch rejects on a camera that has none, or is not running.
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[mode === 'video' ? videoOutput : photoOutput]}
      torchMode={hasStarted && device.hasTorch ? torchMode : undefined}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setHasStarted(false)}
      onError={onError}
    />
  );
};
