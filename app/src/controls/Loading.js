import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Text } from './Text';

export const Loading = ({ label }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.box}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label" color="accent">
        {label ?? t('loading')}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  box: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
}));
