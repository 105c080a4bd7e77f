import { useEffect } from 'react';
import { announce } from '../device/announce';

/** Draws nothing. Its words are announced when it appears, and when they change. */
export const Announcement = ({ title, message }) => {
  useEffect(() => announce(title, message), [title, message]);
  return null;
};
