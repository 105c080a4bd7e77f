import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Box } from './primitives';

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
    <Box style={[styles.box, focused && styles.focused, boxStyle]}>
      {leading && <Box style={styles.leading}>{leading}</Box>}
      <TextInput
        underlineColorAndroid="transparent"
        placeholderTextColor={colors.muted}
        keyboardAppearance={mode}
        style={[
          styles.input,
          multiline && styles.multiline,
          multiline && !grows && styles.tall,
        ]}
        multiline={multiline}
        onFocus={focus}
        onBlur={blur}
        {...props}
      />
      {trailing}
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, target, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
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
    flex: 1,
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
  leading: { paddingLeft: spacing.md },
}));
