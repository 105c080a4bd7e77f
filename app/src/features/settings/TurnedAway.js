import { useSelector } from 'react-redux';
import { selectRefusedWrites, selectUnsentMedia } from '../../store/outbox';
import { FailedUpload } from './FailedUpload';
import { RefusedWrite } from './RefusedWrite';

/** Every refused write and failed upload, each with its reason and a way on. */
export const TurnedAway = () => {
  const refused = useSelector(selectRefusedWrites);
  const failed = useSelector(selectUnsentMedia).filter(
    item => item.uploadState === 'failed',
  );

  return (
    <>
      {refused.map(write => (
        <RefusedWrite key={write.clientId} write={write} />
      ))}
      {failed.map(item => (
        <FailedUpload key={item.id} item={item} />
      ))}
    </>
  );
};
