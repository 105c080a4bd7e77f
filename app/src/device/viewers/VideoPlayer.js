import Video from 'react-native-video';

export const VideoPlayer = ({ uri, label, onError, style }) => (
  <Video
    source={{ uri }}
    style={style}
    accessibilityLabel={label}
    resizeMode="contain"
    ignoreSilentSwitch="ignore"
    controls
    onError={onError}
  />
);
