import { leaveDays } from '@fieldjob/domain/leave';
import { useTranslation } from 'react-i18next';
import { Announcement, Column, Text } from '../../controls';
import { makeStyles } from '../../theme';

/** The working days of the request so far, on a band that carries on from the header. */
export const LeaveSummary = ({ request }) => {
  const { t } = useTranslation('leave');
  const styles = useStyles();
  const count = leaveDays(request);

  return (
    <Column style={styles.band}>
      <Column gap="xs" style={styles.box}>
        {count > 0 && <Announcement title={t('days', { count })} />}
        <Text variant="hero" color="onPrimary">
          {count > 0 ? t('days', { count }) : t('noDays')}
        </Text>
        <Text variant="secondary" color="onPrimaryMuted">
          {t('counted')}
        </Text>
      </Column>
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  band: {
    margin: -spacing.md,
    marginBottom: 0,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderBottomLeftRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  box: {
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.onPrimaryMuted,
  },
}));
