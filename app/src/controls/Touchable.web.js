import { domProps } from './primitives';

const TAP_SLOP = 10;

let landing = null;
let pressed = {};

/** Where in the window a control was last pressed. */
export const lastPress = () => pressed;

const noteLanding = ({ touches }) => {
  landing = touches.length === 1 ? touches[0] : null;
};

// The browser's own click comes a frame later. It still comes for a touch that
// is left alone here, and one that stops a scroll cannot be cancelled.
const isTap = ({ cancelable, changedTouches: [{ screenX, screenY }] }) =>
  cancelable &&
  landing !== null &&
  Math.hypot(screenX - landing.screenX, screenY - landing.screenY) < TAP_SLOP;

const forgetLanding = () => {
  landing = null;
};

// Only a real button turns these keys into a click by itself.
const clickOnKey = event => {
  const { key, target, currentTarget } = event;
  if (target !== currentTarget || target.tagName === 'BUTTON') return;
  if (key !== 'Enter' && key !== ' ') return;
  event.preventDefault();
  target.click();
};

/** Unlike Pressable, it never redraws for a press, hover or focus: page.css dims it. */
export const Touchable = ({
  role = 'button',
  disabled,
  onPress,
  onPressIn,
  ...props
}) => {
  const isButton = role === 'button';
  const Element = isButton ? 'button' : 'div';

  const press = (event, { clientX, clientY }) => {
    pressed = { left: clientX, top: clientY };
    if (!disabled) onPress?.(event);
  };
  const click = event => {
    event.stopPropagation();
    press(event, event);
  };
  const lift = event => {
    if (event.defaultPrevented || !isTap(event)) return;
    event.preventDefault();
    press(event, event.changedTouches[0]);
  };

  return (
    <Element
      type={isButton ? 'button' : undefined}
      role={role}
      aria-disabled={disabled || undefined}
      tabIndex={disabled ? -1 : 0}
      onPointerDown={disabled ? undefined : onPressIn}
      onTouchStart={noteLanding}
      onPointerCancel={forgetLanding}
      onTouchEnd={lift}
      onClick={click}
      onKeyDown={clickOnKey}
      {...domProps('box touchable', props)}
    />
  );
};
