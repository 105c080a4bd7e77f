import { NativeModules, Platform } from 'react-native';
import { DrawnMap } from './DrawnMap';
import { MapFrame } from './MapFrame';
import { StreetMap } from './StreetMap';

// On Android, react-native-maps crashes as it mounts unless there is a key.
const hasStreetMap =
  Platform.OS === 'ios' || NativeModules.BuildSettings?.hasMapsKey;

export const SiteMap = props => (
  <MapFrame Picture={hasStreetMap ? StreetMap : DrawnMap} {...props} />
);
