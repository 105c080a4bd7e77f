import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { buildScene } from './scene';

export const MapFrame = ({ Picture, height = 240, labels, ...places }) => {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scene = buildScene(places);

  return (
    <View
      accessible
      role="img"
      aria-label={labels.map}
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {scene && width > 0 && (
        <Picture scene={scene} size={{ width, height }} labels={labels} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ radius, tones }) => ({
  frame: {
    overflow: 'hidden',
    // A finger on the map scrolls the page behind it.
    pointerEvents: 'none',
    borderRadius: radius.panel,
    backgroundColor: tones.info.tint,
  },
}));
