import { useCallback } from 'react';
import { Platform, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { documentPage } from './documentPage';
import { useLoaded } from './useLoaded';

const OFFICE_MIMES = /^application\/(msword|rtf|vnd\.(ms-|openxmlformats))/;

// The library hands any address outside this list to another app, unasked.
const EVERY_ORIGIN = ['*'];

const loadSource = async (uri, mime) =>
  Platform.OS === 'ios' && OFFICE_MIMES.test(mime)
    ? { uri }
    : { html: await documentPage(uri, mime) };

// iOS draws Office files through a scheme of its own.
const isLocal = ({ url }) => /^(about|file|x-apple-ql-id2?):/.test(url);

export const WebDocument = ({ uri, mime, label, onError, style }) => {
  const load = useCallback(() => loadSource(uri, mime), [uri, mime]);
  const source = useLoaded(load, onError);

  return (
    <View style={style}>
      {source && (
        <WebView
          source={source}
          accessibilityLabel={label}
          javaScriptEnabled={false}
          originWhitelist={EVERY_ORIGIN}
          onShouldStartLoadWithRequest={isLocal}
          allowingReadAccessToURL={source.uri}
          setSupportMultipleWindows={false}
          allowsLinkPreview={false}
          onError={onError}
        />
      )}
    </View>
  );
};
