import { useEffect, useEffectEvent, useState } from 'react';

/** What `load` resolves to, or null until then. `load` must be memoised. */
export const useLoaded = (load, onError) => {
  const [loaded, setLoaded] = useState(null);
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setLoaded({ load, value }),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return loaded?.load === load ? loaded.value : null;
};
