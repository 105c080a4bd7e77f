import { useEffect, useRef } from 'react';

/** A ref for a text field that takes the focus with its error, which large text can push out of sight. */
export const useFocusOnError = error => {
  const field = useRef(null);

  useEffect(() => {
    if (error) field.current.focus();
  }, [error]);

  return field;
};
