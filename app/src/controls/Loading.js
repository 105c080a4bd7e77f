import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';

export const Loading = ({ label }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Box style={styles.box}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label" color="accent">
        {label ?? t('loading')}
      </Text>
    </Box>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  box: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
}));
