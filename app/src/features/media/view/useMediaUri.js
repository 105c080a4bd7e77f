import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadMediaUri } from '../../../store/media';
import { selectIsOnline } from '../../../store/syncStatus';

const MIMES = { photo: 'image/jpeg', video: 'video/mp4' };

/** `{uri, isMissing}`. What is not on the phone is fetched, again when signal returns. */
export const useMediaUri = (id, kind) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [found, setFound] = useState({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadMediaUri(id, MIMES[kind]))
      .catch(() => null)
      .then(uri => isCurrent && setFound({ uri, isMissing: !uri }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, kind, isOnline]);

  return found;
};
