import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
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
  const { tones } = useTheme();
  const Body = onPress ? Touchable : View;
  const edge = tone && [styles.edged, { borderLeftColor: tones[tone].fill }];

  return (
    <View style={[styles.card, edge, style]}>
      <Body style={!flush && styles.body} onPress={onPress} {...props}>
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
      {footer && <View style={[styles.body, styles.footer]}>{footer}</View>}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.06)',
    overflow: 'hidden',
  },
  edged: { borderLeftWidth: 4 },
  body: { padding: spacing.md, gap: spacing.sm },
  flushTitle: { padding: spacing.md },
  footer: { paddingTop: 0 },
}));
