import { LIMITS } from '@fieldjob/domain/limits';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { savePhoto } from './images';
import { timeRecording, VIDEO_BIT_RATE } from './recording';
import { tempFile } from './tempFile';
import { FILL_PARENT } from '../webStyles';

const BACK_CAMERA = { facingMode: 'environment', width: 1920, height: 1080 };
const CHUNK_MS = 500;

const stopTracks = stream => stream.getTracks().forEach(track => track.stop());

const afterPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

// The picture freezes on what was taken before the slow work of saving it.
const takePhoto = async video => {
  video.pause();
  await afterPaint();
  try {
    return await savePhoto(video);
  } catch (error) {
    await video.play();
    throw error;
  }
};

const record = recorder =>
  new Promise((resolve, reject) => {
    const chunks = [];
    let bytes = 0;
    const readSeconds = timeRecording();
    const cap = setTimeout(() => recorder.stop(), LIMITS.videoSeconds * 1000);

    recorder.ondataavailable = ({ data }) => {
      chunks.push(data);
      bytes += data.size;
      // Stopping brings one more chunk, so leave room for it.
      if (bytes + 2 * data.size > LIMITS.videoBytes) recorder.stop();
    };
    recorder.onerror = ({ error }) => reject(error);
    recorder.onstop = () => {
      clearTimeout(cap);
      const blob = new Blob(chunks, { type: chunks[0]?.type.split(';')[0] });
      if (blob.size === 0) reject(new Error('Nothing was recorded.'));
      else resolve(tempFile(blob, { seconds: readSeconds() }));
    };
    recorder.start(CHUNK_MS);
  });

export const Viewfinder = ({
  ref,
  mode = 'photo',
  sound = false,
  torch = false,
  onReady,
  onError,
  style,
}) => {
  const video = useRef(null);
  const recorder = useRef(null);
  const audio = mode === 'video' && sound;

  const cameraTrack = () => video.current.srcObject?.getVideoTracks()[0];
  const hasTorch = () => Boolean(cameraTrack()?.getCapabilities().torch);
  const reportError = useEffectEvent(error => onError?.(error));
  const setTorch = useEffectEvent(on => {
    if (hasTorch())
      cameraTrack().applyConstraints({ advanced: [{ torch: on }] });
  });

  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(video.current),
    startRecording: async () => {
      recorder.current = new MediaRecorder(video.current.srcObject, {
        videoBitsPerSecond: VIDEO_BIT_RATE,
      });
      return record(recorder.current);
    },
    stopRecording: async () => recorder.current?.stop(),
  }));

  useEffect(() => {
    const element = video.current;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: BACK_CAMERA, audio })
      .then(stream => (element.srcObject = stream), reportError);
    return () => {
      opening.then(stream => stream && stopTracks(stream));
    };
  }, [audio]);

  useEffect(() => setTorch(torch), [torch]);

  return (
    <View style={style}>
      <video
        ref={video}
        style={FILL_PARENT}
        autoPlay
        muted
        playsInline
        onPlaying={() => onReady?.({ hasTorch: hasTorch() })}
      />
    </View>
  );
};
