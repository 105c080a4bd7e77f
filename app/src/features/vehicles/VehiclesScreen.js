import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, EmptyState, Screen } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { selectStrandedChecks } from '../../store/forms/vehicles';
import { selectRecords } from '../../store/records';
import { DraftRow } from '../forms/FormRow';
import { VehicleCard } from './VehicleCard';

export const VehiclesScreen = () => {
  const { t } = useTranslation('vehicles');
  const refresh = useRefresh();
  const vehicles = useSelector(state => selectRecords(state, 'vehicles'));
  const stranded = useSelector(selectStrandedChecks);

  return (
    <Screen title={t('title')} onRefresh={refresh}>
      {vehicles.map(vehicle => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
      {stranded.length > 0 && (
        <Card title={t('stranded')}>
          {stranded.map(draft => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </Card>
      )}
      {vehicles.length === 0 && (
        <EmptyState
          icon="van-utility"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
    </Screen>
  );
};
