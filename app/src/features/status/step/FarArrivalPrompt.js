import { metersFromSite } from '@fieldjob/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUnexplainedArrival } from '../../../store/status/selectors';
import { distanceText } from '../../location/distanceText';
import { ActionButton } from './ActionButton';
import { FarArrivalSheet } from './FarArrivalSheet';
import { Prompt } from './Prompt';

export const FarArrivalPrompt = ({ ticket }) => {
  const { t } = useTranslation('status');
  const arrival = useSelector(state => selectUnexplainedArrival(state, ticket));
  const [isOpen, setOpen] = useState(false);

  if (!arrival) return null;
  const distance = distanceText(metersFromSite(ticket, arrival));
  return (
    <Prompt
      announced
      tone="warning"
      icon="map-marker-question"
      text={t('far.prompt', { distance })}
    >
      <ActionButton
        variant="plain"
        title={t('far.explain')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FarArrivalSheet arrival={arrival} onClose={() => setOpen(false)} />
      )}
    </Prompt>
  );
};
