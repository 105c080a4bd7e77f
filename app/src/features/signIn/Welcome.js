import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ScreenTitle, Text } from '../../controls';
import { makeStyles } from '../../theme';

export const Welcome = () => {
  const { t } = useTranslation('signIn');
  const styles = useStyles();

  return (
    <View style={styles.welcome}>
      <View style={styles.halo}>
        <View style={styles.mark}>
          <Icon name="map-marker-check" size={48} color="primary" />
        </View>
      </View>
      <ScreenTitle variant="hero">{t('appName')}</ScreenTitle>
      <Text color="onPrimaryMuted" style={styles.tagline}>
        {t('tagline')}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  welcome: { alignItems: 'center', gap: spacing.xs },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.hero + spacing.sm,
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
  mark: {
    padding: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.onPrimary,
  },
  tagline: { textAlign: 'center' },
}));
