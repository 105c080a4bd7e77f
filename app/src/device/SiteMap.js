import { NativeModules, Platform } from 'react-native';
import { DrawnMap } from './map/DrawnMap';
import { MapFrame } from './map/MapFrame';
import { StreetMap } from './map/StreetMap';

// On Android, react-native-maps crashes as it mounts unless there is a key.
const hasStreetMap =
  Platform.OS === 'ios' || NativeModules.BuildSettings?.hasMapsKey;

export const SiteMap = props => (
  <MapFrame Picture={hasStreetMap ? StreetMap : DrawnMap} {...props} />
);
