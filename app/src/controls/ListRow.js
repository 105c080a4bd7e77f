import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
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
  const Container = onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} onPress={onPress} {...props}>
      {icon && <IconDisc name={icon} tone={tone} size={40} />}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {chevron && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
};

const useStyles = makeStyles(({ spacing, target }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: target.main,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
  trailing: { maxWidth: '45%' },
}));
