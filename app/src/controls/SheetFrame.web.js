import { useState } from 'react';
import { Modal } from './Modal';
import { domProps } from './primitives';
import { lastPress } from './Touchable';

export { Scroller as SheetScrollView } from './Scroller';

/** page.css raises it: actions-sheet animates in script here, and takes a third of a second to open. */
export const SheetFrame = ({
  title,
  onClose,
  keepOpen,
  overlay,
  style,
  children,
}) => {
  const [openedFrom] = useState(lastPress);
  const dismiss = () => keepOpen || onClose();

  return (
    <Modal aria-label={title} onRequestClose={dismiss}>
      <div className="scrim" onClick={dismiss} />
      <div {...domProps('box sheet', { style })}>{children}</div>
      <div className="shield" style={openedFrom} />
      {overlay}
    </Modal>
  );
};
