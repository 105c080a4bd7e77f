import { useDispatch, useSelector } from 'react-redux';
import { Banner, Column, Text } from '../../controls';
import { discardWrite, selectRefusedWrites } from '../../store/outbox';
import { DiscardButton } from './DiscardButton';

/** Why the server turned down a collection's writes, each under `titleOf(record)`. */
export const RefusedWrites = ({ collection, titleOf }) => {
  const dispatch = useDispatch();

  return useSelector(selectRefusedWrites)
    .filter(write => write.collection === collection)
    .map(({ clientId, record, problem }) => (
      <Banner key={clientId} tone="danger" title={titleOf(record)}>
        <Column>
          <Text>{problem.message}</Text>
          <DiscardButton onDiscard={() => dispatch(discardWrite(clientId))} />
        </Column>
      </Banner>
    ));
};
