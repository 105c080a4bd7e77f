import Input from '@rneui/themed/dist/Input';
import { useState } from 'react';
import { Platform } from 'react-native';
import { makeStyles, useTheme } from '../theme';

/** The box that TextField and SearchBar type in. With `grows` it starts as one line. */
export const InputBox = ({
  leading,
  trailing,
  boxStyle,
  grows,
  multiline = grows,
  onFocus,
  onBlur,
  ...props
}) => {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const [focused, setFocused] = useState(false);

  const focus = event => {
    setFocused(true);
    onFocus?.(event);
  };
  const blur = event => {
    setFocused(false);
    onBlur?.(event);
  };

  return (
    <Input
      renderErrorMessage={false}
      placeholderTextColor={colors.muted}
      keyboardAppearance={mode}
      leftIcon={leading}
      rightIcon={trailing}
      containerStyle={styles.container}
      inputContainerStyle={[styles.box, focused && styles.focused, boxStyle]}
      inputStyle={[
        styles.input,
        multiline && styles.multiline,
        multiline && !grows && styles.tall,
      ]}
      multiline={multiline}
      leftIconContainerStyle={[styles.side, styles.leading]}
      rightIconContainerStyle={styles.side}
      onFocus={focus}
      onBlur={blur}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, target, type }) => ({
  container: { paddingHorizontal: 0 },
  box: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  input: {
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    minWidth: 0,
    minHeight: target.min,
    padding: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  tall: { minHeight: 96 },
  side: { height: 'auto', marginVertical: 0, paddingRight: 0 },
  leading: { paddingLeft: spacing.md },
}));
