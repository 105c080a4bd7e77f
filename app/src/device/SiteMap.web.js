import { DrawnMap } from './map/DrawnMap';
import { MapFrame } from './map/MapFrame';

export const SiteMap = props => <MapFrame Picture={DrawnMap} {...props} />;
