import { makeStyles } from '../../theme';

export const useDateTimeStyles = makeStyles(
  ({ colors, radius, spacing, target, type }) => ({
    field: {
      width: '100%',
      boxSizing: 'border-box',
      minHeight: target.min,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderStyle: 'solid',
      borderColor: colors.outline,
      borderRadius: radius.card,
      backgroundColor: colors.input,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    invalid: { borderColor: colors.danger },
    pressed: { opacity: 0.7 },
    text: { ...type.input, flexShrink: 1, color: colors.text },
    placeholder: { color: colors.muted },
  }),
);
