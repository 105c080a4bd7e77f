import { makeStyles } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `footer` lies outside the pressable part, so it can hold buttons. */
export const Card = ({
  title,
  tone,
  flush,
  footer,
  onPress,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const edge = useEdges()[tone];
  const Body = onPress ? Touchable : Box;
  const frame = [styles.card, flush && styles.flush, edge, style];

  // Lists are full of cards, so one with no footer is its own frame.
  const body = (
    <Body
      style={[!flush && styles.body, !footer && frame]}
      onPress={onPress}
      {...props}
    >
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          style={flush && styles.flushTitle}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </Body>
  );

  if (!footer) return body;
  return (
    <Box style={frame}>
      {body}
      <Box style={[styles.body, styles.footer]}>{footer}</Box>
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.06)',
  },
  flush: { overflow: 'hidden' },
  body: { padding: spacing.md, gap: spacing.sm },
  flushTitle: { padding: spacing.md },
  footer: { paddingTop: 0 },
}));

const useEdges = makeStyles(({ tones }) =>
  Object.fromEntries(
    Object.entries(tones).map(([name, { fill }]) => [
      name,
      { borderLeftWidth: 4, borderLeftColor: fill },
    ]),
  ),
);
