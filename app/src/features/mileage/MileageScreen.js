import { toMiles } from '@fieldjob/domain/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, EmptyState, List, Screen } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { formatMonth } from '../../locales/format';
import {
  selectActiveJourney,
  selectJourneyMonths,
  selectSavedJourneys,
} from '../../store/journeys/selectors';
import { stopJourney } from '../../store/journeys/thunks';
import { JourneyRow } from './JourneyRow';
import { LiveJourney } from './LiveJourney';
import { SubmitAll } from './SubmitAll';

const renderJourney = ({ item }) => (
  <Card flush>
    <JourneyRow journey={item} />
  </Card>
);

export const MileageScreen = ({ navigation }) => {
  const { t } = useTranslation('mileage');
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const active = useSelector(selectActiveJourney);
  const saved = useSelector(selectSavedJourneys);
  const months = useSelector(selectJourneyMonths);
  const sections = useMemo(
    () =>
      months.map(({ month, journeys, meters }) => ({
        title: formatMonth(`${month}-01`),
        detail: t('totals', {
          work: toMiles(meters.work),
          private: toMiles(meters.private),
        }),
        data: journeys,
      })),
    [months, t],
  );

  const start = () => navigation.navigate('StartJourney');

  const stop = async () => {
    const result = await dispatch(stopJourney());
    if (result.saved) navigation.navigate('Journey', { journeyId: active.id });
  };

  const header = active ? (
    <LiveJourney journey={active} />
  ) : (
    saved.length > 0 && <SubmitAll journeys={saved} />
  );

  return (
    <Screen
      scroll={false}
      title={t('title')}
      footer={
        <Button
          large
          variant={active ? 'danger' : 'primary'}
          icon={active ? 'stop' : 'play'}
          title={t(active ? 'stop' : 'start')}
          onPress={active ? stop : start}
        />
      }
    >
      <List
        sections={sections}
        renderItem={renderJourney}
        header={header}
        empty={
          active ? null : (
            <EmptyState
              icon="map-marker-distance"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
        onRefresh={refresh}
      />
    </Screen>
  );
};
