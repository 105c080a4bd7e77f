import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Offers a file to the phone's other apps. Rejects when none can take it. */
export const openInOtherApp = async ({ uri, mime }) => {
  const path = uri.replace('file://', '');
  await (Platform.OS === 'android'
    ? BlobUtil.android.actionViewIntent(path, mime)
    : BlobUtil.ios.presentOptionsMenu(path));
};
