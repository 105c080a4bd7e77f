import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner, Button, ButtonRow, Column, Text } from '../../controls';
import { discardUpload, retryUpload } from '../../store/media';
import { DiscardButton } from '../shared/DiscardButton';

export const FailedUpload = ({ item: { id, mime, problem } }) => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();

  return (
    <Banner
      tone="danger"
      title={t(mime.startsWith('video/') ? 'failedVideo' : 'failedPhoto')}
    >
      <Column>
        <Text>{t('media:upload.problem', { context: problem.code })}</Text>
        <ButtonRow>
          <Button
            variant="outlined"
            title={t('retry')}
            onPress={() => dispatch(retryUpload(id))}
          />
          {problem.final && (
            <DiscardButton onDiscard={() => dispatch(discardUpload(id))} />
          )}
        </ButtonRow>
      </Column>
    </Banner>
  );
};
