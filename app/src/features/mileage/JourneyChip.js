import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon, Text, Touchable } from '../../controls';
import {
  selectActiveJourney,
  selectSavedJourneys,
} from '../../store/journeys/selectors';
import { makeStyles, useTheme } from '../../theme';
import { milesText } from './journeyText';

const Chip = ({ icon, tone, label }) => {
  const styles = useStyles();
  const { tint } = useTheme().tones[tone];
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, { backgroundColor: tint }]}
      onPress={() => navigation.navigate('Mileage')}
    >
      <Icon name={icon} color={tone} />
      <Text variant="strong" color={tone} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  );
};

/** The journey that is recording, or else those that the office has yet to get. It opens Mileage. */
export const JourneyChip = () => {
  const { t } = useTranslation('mileage');
  const journey = useSelector(selectActiveJourney);
  const count = useSelector(selectSavedJourneys).length;

  if (journey) {
    const miles = milesText(journey.distanceMeters);
    const label = t(`chip.${journey.type}`, { miles });
    return <Chip icon="record-circle-outline" tone="success" label={label} />;
  }
  return (
    count > 0 && (
      <Chip
        icon="map-marker-distance"
        tone="warning"
        label={t('waiting.title', { count })}
      />
    )
  );
};

const useStyles = makeStyles(({ radius, spacing, target }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: target.min,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.hero,
  },
  label: { flex: 1 },
}));
