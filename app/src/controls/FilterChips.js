import { memo, useEffect, useRef } from 'react';
import { formatNumber } from '../locales/format';
import { makeStyles } from '../theme';
import { Box } from './primitives';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Chip = memo(({ value, label, count, selected, onChange, onPressIn }) => {
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      style={[styles.chip, selected && styles.selected]}
      onPressIn={() => onPressIn?.(value)}
      onPress={() => onChange(value)}
    >
      <Text variant="label" color={selected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      {count !== undefined && (
        <Box style={[styles.bubble, selected && styles.selectedBubble]}>
          <Text variant="badge" color={selected ? 'primary' : 'accent'}>
            {formatNumber(count)}
          </Text>
        </Box>
      )}
    </Touchable>
  );
});

/** `options` are `{value, label, count?}`. The strip scrolls, unless it is to `wrap`. */
export const FilterChips = ({ label, options, value, wrap, ...handlers }) => {
  const styles = useStyles();
  const strip = useRef(null);
  const isLast = value === options.at(-1).value;

  // "Show all" chooses the last chip, which a narrow strip cuts off.
  useEffect(() => {
    if (isLast) strip.current.scrollToEnd();
  }, [isLast]);

  return (
    <Scroller
      ref={strip}
      horizontal
      tabIndex={-1}
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.chips, wrap && styles.wrapped]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          value={option.value}
          label={option.label}
          count={option.count}
          selected={option.value === value}
          {...handlers}
        />
      ))}
    </Scroller>
  );
};

const useStyles = makeStyles(({ colors, tones, radius, spacing, target }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
  wrapped: { flexWrap: 'wrap', width: '100%' },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: target.main,
    paddingVertical: 5,
    minHeight: target.min,
    paddingHorizontal: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  bubble: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: tones.info.tint,
  },
  selectedBubble: { backgroundColor: colors.onPrimary },
}));
