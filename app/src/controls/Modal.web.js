import { useEffect, useEffectEvent, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useBrowserBack } from './useBrowserBack';

const TOPMOST = ':nth-last-child(1 of [aria-modal])';

/** While `dialog` is the topmost, it keeps the focus and hears Escape. */
const takeKeyboard = (dialog, onEscape) => {
  const opener = document.activeElement;
  const listening = new AbortController();
  const listen = (type, act) =>
    document.addEventListener(
      type,
      event => dialog.matches(TOPMOST) && act(event),
      { signal: listening.signal },
    );
  const focusTitle = () =>
    dialog.querySelector('[role=heading]').focus({ preventScroll: true });

  if (!dialog.contains(opener)) focusTitle();
  listen('focusin', ({ target }) => dialog.contains(target) || focusTitle());
  listen('keydown', ({ key }) => key === 'Escape' && onEscape());

  return () => {
    listening.abort();
    opener.focus({ preventScroll: true });
  };
};

/** It needs a heading that can take the focus. react-native-web's Modal tries every element for one. */
export const Modal = ({ 'aria-label': label, onRequestClose, children }) => {
  const dialog = useRef(null);
  const onEscape = useEffectEvent(onRequestClose);

  useBrowserBack(onRequestClose);
  useEffect(() => takeKeyboard(dialog.current, onEscape), []);

  return createPortal(
    <div
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={label}
      className="box layer"
    >
      {children}
    </div>,
    document.body,
  );
};
