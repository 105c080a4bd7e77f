import { journeyDurationMs } from '@fieldjob/domain/journeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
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
import { selectUnsentWrite } from '../../store/outbox';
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
  const refusal = useSelector(
    state => selectUnsentWrite(state, 'journeys', id)?.problem,
  );
  const title = useJourneyTitle(journey ?? { type: 'work' });
  const [isDeleting, setDeleting] = useState(false);

  const edit = changes => dispatch(editJourney(id, changes));

  const submit = async () => {
    if (!(await dispatch(submitJourney(id)))) return;
    showToast(t('submitted'));
    navigation.goBack();
  };

  const remove = async () => {
    setDeleting(false);
    if (await dispatch(deleteJourney(id))) navigation.goBack();
  };

  if (!journey) return <Screen title={t('title')} />;
  const { startedAt, endedAt = startedAt, purpose } = journey;
  const canEdit = isSaved(journey);
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('deleting.action'),
    onPress: () => setDeleting(true),
  };

  return (
    <Screen
      title={title}
      actions={canEdit ? [deleteAction] : []}
      footer={canEdit && <Button large title={t('submit')} onPress={submit} />}
    >
      {refusal && (
        <Banner tone="danger" title={t('refused')} message={refusal.message} />
      )}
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
            placeholder={t('purposeExample')}
            value={purpose ?? ''}
            onChangeText={text => edit({ purpose: text })}
          />
          <JourneyFields journey={journey} onChange={edit} />
        </Card>
      )}
      <ConfirmSheet
        danger
        visible={isDeleting}
        title={t('deleting.title')}
        message={t('deleting.message')}
        confirmLabel={t('delete')}
        onConfirm={remove}
        onClose={() => setDeleting(false)}
      />
    </Screen>
  );
};
