export const startWatch = ({ onPosition, onError }) => {
  const id = navigator.geolocation.watchPosition(
    // With no maximum age a position is current, but a browser that has not
    // moved repeats the time at which it first stood there.
    ({ coords }) => onPosition({ coords, timestamp: Date.now() }),
    onError,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
};
