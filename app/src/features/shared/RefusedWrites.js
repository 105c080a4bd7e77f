import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../controls';
import { discardWrite, selectRefusedWrites } from '../../store/outbox';

/** Why the server turned down a collection's writes, each under `titleOf(record)`. */
export const RefusedWrites = ({ collection, titleOf }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const refused = useSelector(selectRefusedWrites);

  return refused
    .filter(write => write.collection === collection)
    .map(({ clientId, record, problem }) => (
      <Banner
        key={clientId}
        tone="danger"
        title={titleOf(record)}
        message={problem.message}
        action={{
          title: t('discard'),
          onPress: () => dispatch(discardWrite(clientId)),
        }}
      />
    ));
};
