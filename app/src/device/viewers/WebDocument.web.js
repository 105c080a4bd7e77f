import { useCallback } from 'react';
import { View } from 'react-native';
import { documentPage } from './documentPage';
import { useLoaded } from './useLoaded';
import { FILL_PARENT } from '../webStyles';

export const WebDocument = ({ uri, mime, label, onError, style }) => {
  const load = useCallback(() => documentPage(uri, mime), [uri, mime]);
  const page = useLoaded(load, onError);

  // An empty sandbox allows no script, and gives the page an origin of its own.
  return (
    <View style={style}>
      {page && (
        <iframe sandbox="" srcDoc={page} title={label} style={FILL_PARENT} />
      )}
    </View>
  );
};
