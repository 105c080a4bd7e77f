import Badge from '@rneui/themed/dist/Badge';
import { i18n } from '../locales/i18n';
import { makeStyles } from '../theme';

const MOST_SHOWN = 99;
const textProps = { maxFontSizeMultiplier: 1.5 };

/** The name of a control that has a CountBubble. */
export const withCount = (label, count) =>
  count ? i18n.t('withCount', { label, count }) : label;

/** The red count on an icon. Its control says the number in its own name. */
export const CountBubble = ({ count, style }) => {
  const styles = useStyles();

  if (!count) return null;
  return (
    <Badge
      aria-hidden
      value={count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count)}
      containerStyle={[styles.container, style]}
      badgeStyle={styles.bubble}
      textStyle={styles.text}
      textProps={textProps}
    />
  );
};

const useStyles = makeStyles(({ tones, radius, type }) => ({
  container: { position: 'absolute', top: 2, right: 0 },
  bubble: {
    height: 'auto',
    minWidth: 20,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: tones.danger.onFill,
    backgroundColor: tones.danger.fill,
  },
  text: { ...type.badge, color: tones.danger.onFill },
}));
