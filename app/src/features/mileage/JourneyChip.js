import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon, Text, Touchable } from '../../controls';
import { selectActiveJourney } from '../../store/journeys/selectors';
import { makeStyles } from '../../theme';
import { milesText } from './journeyText';

/** Shown while a journey records. It opens Mileage. */
export const JourneyChip = () => {
  const { t } = useTranslation('mileage');
  const styles = useStyles();
  const navigation = useNavigation();
  const journey = useSelector(selectActiveJourney);

  if (!journey) return null;
  const label = t(`chip.${journey.type}`, {
    miles: milesText(journey.distanceMeters),
  });

  return (
    <Touchable
      aria-label={label}
      style={styles.chip}
      onPress={() => navigation.navigate('Mileage')}
    >
      <Icon name="record-circle-outline" color="success" />
      <Text variant="strong" color="success" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" color="success" />
    </Touchable>
  );
};

const useStyles = makeStyles(({ tones, radius, spacing, target }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: target.min,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: tones.success.tint,
  },
  label: { flex: 1 },
}));
