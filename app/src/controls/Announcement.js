import { useEffect } from 'react';
import { announce } from '../device/announce';
import { useIsPreloaded } from './Preloaded';

/** Draws nothing. Its words are announced when it appears, and when they change. */
export const Announcement = ({ title, message }) => {
  const isPreloaded = useIsPreloaded();

  useEffect(
    () => (isPreloaded ? undefined : announce(title, message)),
    [isPreloaded, title, message],
  );
  return null;
};
