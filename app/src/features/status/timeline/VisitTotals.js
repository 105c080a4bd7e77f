import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../../hooks/useNow';
import { formatDuration } from '../../../locales/format';
import { selectVisitTotals } from '../../../store/status/timeline';
import { Figures } from '../../shared/Figures';

export const VisitTotals = ({ ticket }) => {
  const { t } = useTranslation('status');
  const now = useNow();
  const totals = useSelector(
    state => selectVisitTotals(state, ticket, now),
    shallowEqual,
  );

  return (
    <Figures
      figures={Object.entries(totals).map(([name, ms]) => ({
        label: t(`totals.${name}`),
        value: formatDuration(ms),
      }))}
    />
  );
};
