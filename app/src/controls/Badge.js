import { memo } from 'react';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Box, PlainText } from './primitives';

/** A filled pill for a state; `soft` for the lesser ones beside it. */
export const Badge = memo(({ label, tone = 'info', icon, soft }) => {
  const styles = useStyles();
  const { onFill, text } = useTheme().tones[tone];
  const colours = useColours()[soft ? `${tone}Soft` : tone];

  // Lists are full of these, so one with no icon is a single element.
  if (!icon) {
    return (
      <PlainText style={[styles.pill, styles.label, colours]}>
        {label}
      </PlainText>
    );
  }
  return (
    <Box style={[styles.pill, styles.withIcon, colours]}>
      <Icon name={icon} size={14} color={soft ? text : onFill} />
      <PlainText style={[styles.label, colours]}>{label}</PlainText>
    </Box>
  );
});

const useStyles = makeStyles(({ radius, spacing, type }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { ...type.badge, flexShrink: 1 },
}));

const useColours = makeStyles(({ tones }) =>
  Object.fromEntries(
    Object.entries(tones).flatMap(([name, { fill, onFill, tint, text }]) => [
      [name, { backgroundColor: fill, color: onFill }],
      [`${name}Soft`, { backgroundColor: tint, color: text }],
    ]),
  ),
);
