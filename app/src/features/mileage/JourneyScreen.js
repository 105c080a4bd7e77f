import { journeyDurationMs } from '@fieldjob/domain/journeys';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  Row,
  Screen,
  showToast,
  Text,
  TextField,
} from '../../controls';
import {
  formatDay,
  formatDuration,
  formatTimeRange,
} from '../../locales/format';
import { isSaved, selectJourney } from '../../store/journeys/selectors';
import {
  deleteJourney,
  editJourney,
  submitJourney,
} from '../../store/journeys/thunks';
import { RefusalBanner } from '../shared/RefusalBanner';
import { useDeleteAction } from '../shared/useDeleteAction';
import { JourneyBadges } from './JourneyBadges';
import { JourneyFields } from './JourneyFields';
import { milesText } from './journeyText';
import { RoutePreview } from './RoutePreview';
import { useJourneyTitle } from './useJourneyTitle';

export const JourneyScreen = ({ navigation, route }) => {
  const { journeyId: id } = route.params;
  const { t } = useTranslation('mileage');
  const dispatch = useDispatch();
  const journey = useSelector(state => selectJourney(state, id));
  const title = useJourneyTitle(journey ?? { type: 'work' });
  const canEdit = isSaved(journey);

  const edit = changes => dispatch(editJourney(id, changes));

  const submit = async () => {
    if (!(await dispatch(submitJourney(id)))) return;
    showToast(t('submitted'));
    navigation.goBack();
  };

  const deletion = useDeleteAction({
    enabled: canEdit,
    label: t('deleting.action'),
    title: t('deleting.title'),
    message: t('deleting.message'),
    onDelete: async () => {
      if (await dispatch(deleteJourney(id))) navigation.goBack();
    },
  });

  if (!journey) return <Screen title={t('title')} />;
  const { startedAt, endedAt = startedAt, purpose } = journey;

  return (
    <Screen
      title={title}
      actions={deletion.actions}
      footer={canEdit && <Button large title={t('submit')} onPress={submit} />}
    >
      <RefusalBanner collection="journeys" id={id} title={t('refused')} />
      <Card>
        <Row wrap spread>
          <Text variant="hero">{milesText(journey.distanceMeters)}</Text>
          <JourneyBadges journey={journey} />
        </Row>
        <Text variant="secondary" color="muted">
          {t('when', {
            day: formatDay(startedAt),
            times: formatTimeRange(startedAt, endedAt),
            duration: formatDuration(journeyDurationMs(journey, endedAt)),
          })}
        </Text>
        {!canEdit && purpose ? <Text selectable>{purpose}</Text> : null}
        <RoutePreview journey={journey} />
      </Card>
      {canEdit && (
        <Card>
          <TextField
            label={t('purpose')}
            hint={t('purposeExample')}
            value={purpose ?? ''}
            onChangeText={text => edit({ purpose: text })}
          />
          <JourneyFields journey={journey} onChange={edit} />
        </Card>
      )}
      {deletion.sheet}
    </Screen>
  );
};
