import { useSelector } from 'react-redux';
import { Banner, Column, Text } from '../../controls';
import { selectRefusedWrites } from '../../store/outbox';
import { DiscardButton } from './DiscardButton';

/** Why the server turned down a collection's writes, each under `titleOf(record)`. */
export const RefusedWrites = ({ collection, titleOf }) =>
  useSelector(selectRefusedWrites)
    .filter(write => write.collection === collection)
    .map(({ clientId, record, problem }) => (
      <Banner key={clientId} tone="danger" title={titleOf(record)}>
        <Column>
          <Text>{problem.message}</Text>
          <DiscardButton clientId={clientId} />
        </Column>
      </Banner>
    ));
