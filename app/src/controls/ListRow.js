import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  style,
  ...props
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : Box;

  return (
    <Container style={[styles.row, style]} onPress={onPress} {...props}>
      {icon && <IconDisc name={icon} tone={tone} size={40} />}
      <Box style={styles.body}>
        <Box style={styles.words}>
          <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {trailing && <Box style={styles.trailing}>{trailing}</Box>}
      </Box>
      {chevron && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
};

const useStyles = makeStyles(({ spacing, target, textRoom }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: target.main,
    paddingVertical: spacing.sm,
  },
  // With large text, what trails drops beneath the words instead of splitting them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(100) },
  trailing: { maxWidth: '100%' },
}));
