import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, EmptyState, Loading } from '../../../controls';
import { MediaModal } from '../MediaModal';
import { Stage } from '../Stage';
import { FullSize } from './FullSize';
import { useMediaUri } from './useMediaUri';

const StoredMedia = ({ id, kind, label }) => {
  const { t } = useTranslation('media');
  const { uri, isMissing } = useMediaUri(id, kind);
  const [isBroken, setIsBroken] = useState(false);

  if (isMissing || isBroken) {
    return (
      <EmptyState
        icon="image-off"
        title={t(`${kind}.missing`)}
        message={isMissing && t('missingHint')}
      />
    );
  }
  if (!uri) return <Loading />;
  return (
    <FullSize {...{ kind, uri, label }} onError={() => setIsBroken(true)} />
  );
};

export const MediaViewer = ({ mediaIds, kind, index, onMove, onClose }) => {
  const { t } = useTranslation('media');
  const id = mediaIds[index];
  const total = mediaIds.length;
  const title = t(`${kind}.numbered`, { number: index + 1, total });

  const paging = total > 1 && (
    <ButtonRow>
      <Button
        variant="outlined"
        title={t('previous')}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <Button
        variant="outlined"
        title={t('next')}
        disabled={index === total - 1}
        onPress={() => onMove(index + 1)}
      />
    </ButtonRow>
  );

  return (
    <MediaModal title={title} onClose={onClose}>
      <Stage footer={paging}>
        <StoredMedia key={id} id={id} kind={kind} label={title} />
      </Stage>
    </MediaModal>
  );
};
