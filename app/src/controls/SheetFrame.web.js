import { useEffect, useEffectEvent, useRef } from 'react';
import { createPortal } from 'react-dom';
import { domProps } from './primitives';
import { useBrowserBack } from './useBrowserBack';

export { Scroller as SheetScrollView } from './Scroller';

/** While `layer` is the topmost, it keeps the focus and hears Escape. */
const takeKeyboard = (layer, onEscape) => {
  const opener = document.activeElement;
  const listening = new AbortController();
  const listen = (type, act) =>
    document.addEventListener(
      type,
      event =>
        layer.matches(':nth-last-child(1 of :has([aria-modal]))') && act(event),
      listening,
    );
  const focus = () =>
    layer.querySelector('[role=heading]').focus({ preventScroll: true });

  if (!layer.contains(opener)) focus();
  listen('focusin', ({ target }) => layer.contains(target) || focus());
  listen('keydown', ({ key }) => key === 'Escape' && onEscape());

  return () => {
    listening.abort();
    opener.focus({ preventScroll: true });
  };
};

/** page.css raises it: actions-sheet animates in script here, and takes a third of a second to open. */
export const SheetFrame = ({
  title,
  onClose,
  keepOpen,
  overlay,
  style,
  children,
}) => {
  const layer = useRef(null);

  const dismiss = () => keepOpen || onClose();
  const onEscape = useEffectEvent(dismiss);

  useBrowserBack(dismiss);
  useEffect(() => takeKeyboard(layer.current, onEscape), []);

  return createPortal(
    <div ref={layer} className="layer">
      <div className="scrim" onClick={dismiss} />
      <div
        role="dialog"
        aria-modal
        aria-label={title}
        {...domProps('box sheet', { style })}
      >
        {children}
      </div>
      {overlay}
    </div>,
    document.body,
  );
};
