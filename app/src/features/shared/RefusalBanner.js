import { useSelector } from 'react-redux';
import { Banner, Text } from '../../controls';
import { selectUnsentWrite } from '../../store/outbox';

/** Why the server turned this record away, if it did. */
export const RefusalBanner = ({ collection, id, title, advice }) => {
  const reason = useSelector(
    state => selectUnsentWrite(state, collection, id)?.problem?.message,
  );
  if (!reason) return null;

  return (
    <Banner tone="danger" title={title} message={reason}>
      {advice && <Text variant="secondary">{advice}</Text>}
    </Banner>
  );
};
