import { memo } from 'react';
import { makeStyles } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';

export const SectionHeading = memo(({ title, detail, style }) => {
  const styles = useStyles();

  return (
    <Box style={[styles.bar, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color="accent"
        style={styles.text}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="accent" style={styles.text}>
          {detail}
        </Text>
      ) : null}
    </Box>
  );
});

const useStyles = makeStyles(({ colors, tones, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: tones.info.tint,
  },
  text: { maxWidth: '100%' },
}));
