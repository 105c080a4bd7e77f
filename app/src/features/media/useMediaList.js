import { useLayoutEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { discardMedia, keepMedia } from '../../store/media';

/** Adds files to a list of media ids, and takes them out again. */
export const useMediaList = ({ mediaIds, onChange, owner }) => {
  const dispatch = useDispatch();
  // Picking and keeping take a while, and the form may have changed meanwhile.
  const latest = useRef(null);

  const add = async files => {
    const kept = [];
    for (const file of files) kept.push(await dispatch(keepMedia(file, owner)));
    const ids = kept.filter(Boolean);
    if (ids.length > 0) {
      latest.current.onChange([...latest.current.mediaIds, ...ids]);
    }
    return ids.length === files.length;
  };

  const remove = async id => {
    await onChange(mediaIds.filter(other => other !== id));
    dispatch(discardMedia(id));
  };

  useLayoutEffect(() => {
    latest.current = { mediaIds, onChange };
  });

  return { add, remove };
};
