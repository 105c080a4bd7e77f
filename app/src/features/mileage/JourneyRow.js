import { isRecording } from '@fieldjob/domain/journeys';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Column, IconDisc, Row, Text, Touchable } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { makeStyles } from '../../theme';
import { JourneyBadges } from './JourneyBadges';
import { JOURNEY_ICONS, milesText } from './journeyText';
import { useJourneyTitle } from './useJourneyTitle';

export const JourneyRow = memo(({ journey }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = useJourneyTitle(journey);

  const open = () =>
    isRecording(journey)
      ? navigation.navigate('Mileage')
      : navigation.navigate('Journey', { journeyId: journey.id });

  return (
    <Touchable style={styles.row} onPress={open}>
      <IconDisc
        name={JOURNEY_ICONS[journey.type]}
        tone={journey.type === 'work' ? 'info' : 'neutral'}
        size={40}
      />
      <Column grow gap="xs">
        <Row wrap spread gap="xs">
          <Text variant="strong" style={styles.words}>
            {title}
          </Text>
          <Text variant="title">{milesText(journey.distanceMeters)}</Text>
        </Row>
        {journey.purpose ? (
          <Text numberOfLines={2}>{journey.purpose}</Text>
        ) : null}
        <Row wrap spread gap="xs">
          <Text variant="secondary" color="muted" style={styles.words}>
            {formatDateTime(journey.startedAt)}
          </Text>
          <JourneyBadges journey={journey} />
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  words: { flexShrink: 1 },
}));
