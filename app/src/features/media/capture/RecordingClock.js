import { SECOND_MS } from '@fieldjob/domain/dates';
import { LIMITS } from '@fieldjob/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ProgressBar, Text } from '../../../controls';
import { useNow } from '../../../hooks/useNow';
import { formatStopwatch } from '../../../locales/format';

const LIMIT_MS = LIMITS.videoSeconds * SECOND_MS;
const TICK_MS = 250;

const withoutHours = ms => formatStopwatch(ms).slice(-'00:00'.length);

export const RecordingClock = ({ startedAt }) => {
  const { t } = useTranslation('media');
  const now = useNow(TICK_MS);
  const elapsed = Math.min(Math.max(now - (startedAt ?? now), 0), LIMIT_MS);
  const time = t('camera.clock', {
    elapsed: withoutHours(elapsed),
    limit: withoutHours(LIMIT_MS),
  });

  return (
    <Column>
      <Text role="timer" variant="header" style={styles.time}>
        {time}
      </Text>
      <ProgressBar value={elapsed / LIMIT_MS} label={time} tone="danger" />
    </Column>
  );
};

const styles = StyleSheet.create({
  time: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
