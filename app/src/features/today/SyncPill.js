import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Box, Icon, Text, Touchable } from '../../controls';
import { selectPendingCounts } from '../../store/outbox';
import { selectIsOnline, selectSyncError } from '../../store/syncStatus';
import { makeStyles, useTheme } from '../../theme';
import { pendingText } from '../shared/pendingText';

const LOOKS = {
  refused: { icon: 'alert-circle', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failing: { icon: 'cloud-alert-outline', tone: 'warning' },
  online: { icon: 'cloud-check-outline', busyIcon: 'cloud-upload-outline' },
};

const selectCondition = state => {
  if (selectPendingCounts(state).refused > 0) return 'refused';
  if (!selectIsOnline(state)) return 'offline';
  return selectSyncError(state) ? 'failing' : 'online';
};

/** Whether the office has everything, and if not, what is waiting and why. */
export const SyncPill = () => {
  const { t } = useTranslation('today', { keyPrefix: 'sync' });
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const counts = useSelector(selectPendingCounts);
  const condition = useSelector(selectCondition);

  const isWaiting = counts.total > 0;
  const { icon, busyIcon = icon, tone } = LOOKS[condition];
  const { fill = colors.primaryDeep, onFill = colors.onPrimary } =
    tones[tone] ?? {};
  const label = t(`${condition}.${isWaiting ? 'waiting' : 'clear'}`, {
    work: pendingText(counts),
    count: counts.refused,
  });

  return (
    <Touchable
      aria-label={label}
      style={styles.target}
      onPress={() => navigation.navigate('Settings')}
    >
      <Box style={[styles.pill, { backgroundColor: fill }]}>
        <Icon name={isWaiting ? busyIcon : icon} size={18} color={onFill} />
        <Text variant="secondary" style={[styles.label, { color: onFill }]}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
};

const useStyles = makeStyles(({ radius, spacing }) => ({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
