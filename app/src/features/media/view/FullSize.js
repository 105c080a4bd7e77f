import { StyleSheet } from 'react-native';
import { VideoPlayer } from '../../../device/viewers/VideoPlayer';
import { ZoomablePhoto } from './ZoomablePhoto';

export const FullSize = ({ kind, ...file }) =>
  kind === 'video' ? (
    <VideoPlayer style={styles.player} {...file} />
  ) : (
    <ZoomablePhoto {...file} />
  );

const styles = StyleSheet.create({ player: { flex: 1 } });
