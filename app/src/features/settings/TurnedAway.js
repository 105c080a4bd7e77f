import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../controls';
import { retryUpload } from '../../store/media';
import { selectRefusedWrites, selectUnsentMedia } from '../../store/outbox';
import { RefusedWrite } from './RefusedWrite';

/** Every refused write and failed upload, each with its reason and a way on. */
export const TurnedAway = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const refused = useSelector(selectRefusedWrites);
  const failed = useSelector(selectUnsentMedia).filter(
    item => item.uploadState === 'failed',
  );

  return (
    <>
      {refused.map(write => (
        <RefusedWrite key={write.clientId} write={write} />
      ))}
      {failed.map(({ id, mime, problem }) => (
        <Banner
          key={id}
          tone="danger"
          title={t(mime.startsWith('video/') ? 'failedVideo' : 'failedPhoto')}
          message={t('media:upload.problem', { context: problem?.code })}
          action={{
            title: t('retry'),
            onPress: () => dispatch(retryUpload(id)),
          }}
        />
      ))}
    </>
  );
};
