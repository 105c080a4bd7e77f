import { Pressable, StyleSheet } from 'react-native';

/** The base of whatever can be tapped: a button that dims while pressed. */
export const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
