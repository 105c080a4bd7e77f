import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteMap } from '../../device/map/SiteMap';
import { distanceText } from './distanceText';

/** Any of a `site`, the engineer's `position` and a `route`, `height` tall. */
export const PlaceMap = memo(props => {
  const { t } = useTranslation('location');
  const labels = {
    ...t('marks', { returnObjects: true }),
    map: t(props.site ? 'siteMap' : 'routeMap'),
    distance: distanceText,
  };

  return <SiteMap labels={labels} {...props} />;
});
