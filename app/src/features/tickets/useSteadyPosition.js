import { metersBetween } from '@fieldjob/domain/geo';
import { useState } from 'react';
import { useLivePosition } from '../location/useLivePosition';

const WORTH_SORTING_AGAIN_METERS = 200;

/** Where the engineer is, without the wander that would shuffle a list under their thumb. */
export const useSteadyPosition = enabled => {
  const live = useLivePosition(enabled);
  const [steady, setSteady] = useState(live);

  const hasMoved =
    live &&
    (!steady || metersBetween(steady, live) > WORTH_SORTING_AGAIN_METERS);
  if (hasMoved) setSteady(live);

  return enabled ? steady : undefined;
};
