import { useCallback, useEffect, useState } from 'react';
import {
  checkPermission,
  isAllowed,
  onPermissionChange,
  requestPermission,
} from '../device/permissions';

/** A permission's status (null until known), kept current across Settings. */
export const usePermission = name => {
  const [status, setStatus] = useState(null);

  const request = useCallback(() => requestPermission(name), [name]);

  useEffect(() => {
    const refresh = () => checkPermission(name).then(setStatus);
    refresh();
    return onPermissionChange(refresh);
  }, [name]);

  return { status, allowed: isAllowed(status), request };
};
