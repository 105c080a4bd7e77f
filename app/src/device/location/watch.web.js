import { MINUTE_MS } from '@fieldjob/domain/dates';

// A browser that has not moved repeats the time at which it first stood there.
const STANDING_STILL_MS = 5 * MINUTE_MS;

export const startWatch = ({ onPosition, onError }) => {
  let isFirst = true;

  // Only a watch's first position can be a cached one, whatever `maximumAge` says.
  const report = ({ coords, timestamp }) => {
    const isCached = isFirst && Date.now() - timestamp > STANDING_STILL_MS;
    isFirst = false;
    onPosition({ coords, timestamp: isCached ? timestamp : Date.now() });
  };

  const id = navigator.geolocation.watchPosition(report, onError, {
    enableHighAccuracy: true,
    maximumAge: 0,
  });
  return () => navigator.geolocation.clearWatch(id);
};
