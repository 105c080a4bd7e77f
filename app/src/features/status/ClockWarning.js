import { isClockWrong } from '@fieldjob/domain/flags';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../controls';
import { formatDuration } from '../../locales/format';
import { selectClockSkewMs } from '../../store/syncStatus';

const selectWrongByMs = state => {
  const skewMs = selectClockSkewMs(state);
  return isClockWrong(skewMs) ? skewMs : 0;
};

export const ClockWarning = () => {
  const { t } = useTranslation('status');
  const skewMs = useSelector(selectWrongByMs);

  if (skewMs === 0) return null;
  // The call's own delay would otherwise turn 10 minutes into 9.
  const duration = formatDuration(Math.abs(skewMs) + 30_000);
  return (
    <Banner
      tone="warning"
      icon="clock-remove-outline"
      title={t(skewMs > 0 ? 'clock.fast' : 'clock.slow', { duration })}
      message={t('clock.advice')}
    />
  );
};
