import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { preparePhoto } from './images';

// iOS answers while the picker is still sliding away, and until it has gone
// refuses to show anything else, such as the crop page.
const SLIDE_AWAY_MS = Platform.OS === 'ios' ? 600 : 0;

const pickerGone = () =>
  new Promise(resolve => setTimeout(resolve, SLIDE_AWAY_MS));

// The library never rejects: a failure comes back as a code.
const pick = async options => {
  const { assets, errorCode, errorMessage } = await launchImageLibrary(options);
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets ?? [];
};

export const pickPhotos = async (limit = 1) => {
  const assets = await pick({ mediaType: 'photo', selectionLimit: limit });
  const gone = pickerGone();
  const photos = [];
  // One at a time, as a decoded photo can take 200 MB. Older Androids ignore the limit.
  for (const { uri } of assets.slice(0, limit)) {
    photos.push(await preparePhoto(uri));
  }
  await gone;
  return photos;
};

export const pickVideo = async () => {
  const [asset] = await pick({ mediaType: 'video', formatAsMp4: true });
  if (!asset) return null;
  const { uri, type, fileSize, duration } = asset;
  return { uri, mime: type, bytes: fileSize, seconds: duration };
};
