import { metersFromSite, siteOf } from '@fieldjob/domain/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatDuration, formatTime } from '../../../locales/format';
import { selectVisitTotals } from '../../../store/status/timeline';
import { distanceText } from '../../location/distanceText';
import { PlaceMap } from '../../location/PlaceMap';
import { Figures } from '../../shared/Figures';

/** `children` go above the map, where they need no scrolling. */
export const OnTheWay = ({ ticket, position, eta, now, children }) => {
  const { t } = useTranslation('status');
  const travelMs = useSelector(
    state => selectVisitTotals(state, ticket, now).travelMs,
  );
  const site = useMemo(() => siteOf(ticket), [ticket]);
  const meters = metersFromSite(ticket, position);

  const figures = [
    { label: t('way.onTheRoad'), value: formatDuration(travelMs) },
    {
      label: t('way.distance'),
      value: meters === undefined ? t('way.noFix') : distanceText(meters),
    },
    eta && {
      label: t('way.eta'),
      value: eta.etaAt ? formatTime(eta.etaAt) : t('way.late'),
    },
  ];

  return (
    <>
      <Figures figures={figures.filter(Boolean)} />
      {children}
      <PlaceMap site={site} position={position} height={200} />
    </>
  );
};
