import { changeJourney } from '@fieldjob/domain/journeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Card, Screen } from '../../controls';
import { startJourney } from '../../store/journeys/thunks';
import { LocationNotice } from '../location/LocationNotice';
import { BackgroundNotice } from './BackgroundNotice';
import { JourneyFields } from './JourneyFields';

export const StartJourneyScreen = ({ navigation }) => {
  const { t } = useTranslation('mileage');
  const dispatch = useDispatch();
  const [journey, setJourney] = useState({ type: 'work' });

  const start = async () => {
    const { saved } = await dispatch(startJourney(journey));
    if (saved) navigation.goBack();
  };

  return (
    <Screen
      title={t('start')}
      footer={<Button large icon="play" title={t('record')} onPress={start} />}
    >
      <Card>
        <JourneyFields
          journey={journey}
          onChange={changes => setJourney(changeJourney(journey, changes))}
        />
      </Card>
      <LocationNotice />
      <BackgroundNotice />
    </Screen>
  );
};
