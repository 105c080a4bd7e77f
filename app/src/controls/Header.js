import { useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Box } from './primitives';
import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

/** `actions` are IconButton props: `{icon, label, onPress, count?}`. */
export const Header = memo(({ title, subtitle, actions = [] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFirst = useRoute().key === navigation.getState().routes[0].key;

  return (
    <Box style={[styles.header, { paddingTop: top }]}>
      <Box style={styles.side}>
        {!isFirst && (
          <IconButton
            icon="arrow-left"
            label={t('back')}
            color="onPrimary"
            onPress={navigation.goBack}
          />
        )}
      </Box>
      <Box style={styles.titles}>
        <ScreenTitle variant="header" numberOfLines={2} style={styles.centred}>
          {title}
        </ScreenTitle>
        {subtitle ? (
          <Text
            variant="caption"
            color="onPrimaryMuted"
            numberOfLines={1}
            style={styles.centred}
          >
            {subtitle}
          </Text>
        ) : null}
      </Box>
      <Box style={[styles.side, styles.end]}>
        {actions.map(action => (
          <IconButton key={action.label} color="onPrimary" {...action} />
        ))}
      </Box>
    </Box>
  );
});

const useStyles = makeStyles(({ colors, spacing, target }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primary,
  },
  side: { flexDirection: 'row', minWidth: target.min },
  end: { justifyContent: 'flex-end' },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: target.main,
    padding: spacing.xs,
  },
  centred: { textAlign: 'center' },
}));
