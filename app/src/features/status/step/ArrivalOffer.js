import { isNearSite } from '@fieldjob/domain/arrival';
import { useTranslation } from 'react-i18next';
import { useLivePosition } from '../../location/useLivePosition';
import { Prompt } from './Prompt';

/** Points to the Arrive button beside it. Only the engineer ever arrives. */
export const ArrivalOffer = ({ ticket }) => {
  const { t } = useTranslation('status');
  const position = useLivePosition();

  return (
    isNearSite(ticket, position) && (
      <Prompt
        announced
        tone="success"
        icon="map-marker-radius"
        text={t('near.offer')}
      />
    )
  );
};
