import { View } from 'react-native';
import { FILL_PARENT } from '../webStyles';

export const VideoPlayer = ({ uri, label, onError, style }) => (
  <View style={style}>
    <video
      src={uri}
      style={FILL_PARENT}
      aria-label={label}
      autoPlay
      controls
      playsInline
      onError={onError}
    />
  </View>
);
