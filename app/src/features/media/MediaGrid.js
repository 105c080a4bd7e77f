import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column, FieldError } from '../../controls';
import { selectMedia } from '../../store/media';
import { UploadStatus } from './UploadStatus';
import { Gallery } from './view/Gallery';

const renderStatus = id => <UploadStatus id={id} />;

/** The files of a submitted record, each with how far its upload has got. */
export const MediaGrid = ({ mediaIds = [], kind = 'photo' }) => {
  const { t } = useTranslation('media');
  const failure = useSelector(
    state =>
      mediaIds
        .map(id => selectMedia(state, id))
        .find(item => item?.problem && !item.discarded)?.problem.code,
  );

  if (mediaIds.length === 0) return null;
  return (
    <Column>
      <Gallery mediaIds={mediaIds} kind={kind} renderExtra={renderStatus} />
      <FieldError
        message={failure && t('upload.problem', { context: failure })}
      />
    </Column>
  );
};
