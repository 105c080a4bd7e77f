import { Modal } from 'react-native';
import { domProps } from './primitives';
import { useBrowserBack } from './useBrowserBack';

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
  const dismiss = () => keepOpen || onClose();

  useBrowserBack(dismiss);

  return (
    <Modal transparent aria-label={title} onRequestClose={dismiss}>
      <div className="scrim" onClick={dismiss} />
      <div {...domProps('box sheet', { style })}>{children}</div>
      {overlay}
    </Modal>
  );
};
