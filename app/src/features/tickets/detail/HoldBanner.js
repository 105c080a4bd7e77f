import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Text } from '../../../controls';
import { formatDateTime } from '../../../locales/format';
import { selectHold } from '../../../store/ticketNotes/selectors';
import { LongText } from './LongText';

export const HoldBanner = ({ ticket }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'hold' });
  const hold = useSelector(state => selectHold(state, ticket));

  if (!hold || ticket.removed) return null;
  return (
    <Banner tone="warning" icon="pause-circle" title={t(hold.kind)}>
      {hold.body ? <LongText text={hold.body} /> : null}
      <Text variant="secondary" color="muted">
        {formatDateTime(hold.at)}
      </Text>
    </Banner>
  );
};
