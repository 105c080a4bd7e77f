import { DrawnMap } from './DrawnMap';
import { MapFrame } from './MapFrame';

export const SiteMap = props => <MapFrame Picture={DrawnMap} {...props} />;
