import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner } from '../../controls';
import { loadRoute } from '../../store/journeys/thunks';
import { PlaceMap } from '../location/PlaceMap';

export const RoutePreview = ({ journey: { id, distanceMeters } }) => {
  const { t } = useTranslation('mileage');
  const dispatch = useDispatch();
  const [{ points, failed }, setRoute] = useState({});

  // The last fix can land just after Stop, and changes the distance.
  useEffect(() => {
    dispatch(loadRoute(id)).then(setRoute, () => setRoute({ failed: true }));
  }, [dispatch, id, distanceMeters]);

  if (failed) return <Banner tone="danger" message={t('route.failed')} />;
  if (!points) return null;
  if (points.length < 2) {
    const reason = distanceMeters > 0 ? 'elsewhere' : 'none';
    return (
      <Banner
        tone="neutral"
        icon="map-marker-off"
        message={t(`route.${reason}`)}
      />
    );
  }
  return <PlaceMap route={points} height={260} />;
};
