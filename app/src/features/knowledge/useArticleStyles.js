import { Platform } from 'react-native';
import { makeStyles } from '../../theme';

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** By the Markdown library's names for its nodes, and those of ArticleBlock's own rules. */
export const useArticleStyles = makeStyles(
  ({ colors, fonts, radius, spacing, textRoom, tones, type }) => {
    const heading = (style, marginTop) => ({
      ...style,
      flexDirection: 'row',
      marginTop,
    });
    const cell = { flexGrow: 1, width: textRoom(116), padding: spacing.sm };
    return {
      body: { ...type.body, color: colors.text },
      paragraph: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
      textgroup: { maxWidth: '100%' },
      heading1: heading(type.heading, spacing.lg),
      heading2: heading(type.heading, spacing.lg),
      heading3: heading(type.header, spacing.md),
      heading4: heading(type.title, spacing.sm),
      heading5: heading(type.label, spacing.sm),
      heading6: heading(type.label, spacing.sm),
      strong: { fontFamily: fonts.bold },
      link: {},
      blocklink: { width: '100%' },
      webLink: { color: colors.accent, textDecorationLine: 'underline' },
      hr: { height: 1, backgroundColor: colors.border },
      blockquote: {
        gap: spacing.sm,
        padding: spacing.md,
        borderLeftWidth: 3,
        borderColor: colors.accent,
        backgroundColor: tones.info.tint,
      },
      list_item: { flexDirection: 'row', marginVertical: 2 },
      marker: { minWidth: spacing.xl, paddingRight: spacing.xs },
      itemBody: { flex: 1 },
      code_inline: {
        fontFamily: MONOSPACE,
        fontSize: type.secondary.fontSize,
        backgroundColor: colors.input,
      },
      codeBox: { borderRadius: radius.card, backgroundColor: colors.input },
      codeLines: {
        ...type.secondary,
        fontFamily: MONOSPACE,
        padding: spacing.md,
        color: colors.text,
      },
      tableRoom: { flexGrow: 1 },
      table: {
        flexGrow: 1,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.border,
      },
      tr: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderColor: colors.border,
      },
      th: { ...cell, ...type.label, backgroundColor: colors.input },
      td: { ...cell, ...type.secondary },
    };
  },
);
