import { StyleSheet, View } from 'react-native';

const TOUCHABLE = { touchable: '' };

// Without this, the browser follows each tap with mouse and focus events.
const skipMouseEvents = event => {
  if (event.pointerType === 'touch') event.preventDefault();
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
export const Touchable = ({ style, disabled, onPress, ...props }) => {
  const click = event => {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  };

  return (
    <View
      role="button"
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={TOUCHABLE}
      style={[style, disabled ? styles.disabled : styles.enabled]}
      onClick={click}
      onKeyDown={clickOnKey}
      onPointerDown={skipMouseEvents}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { opacity: 0.5 },
});
