export const startWatch = ({ onPosition, onError }) => {
  const id = navigator.geolocation.watchPosition(onPosition, onError, {
    enableHighAccuracy: true,
    maximumAge: 0,
  });
  return () => navigator.geolocation.clearWatch(id);
};
