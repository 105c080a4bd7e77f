import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Screen } from '../../controls';
import { selectRecords } from '../../store/records';
import { syncNow } from '../../store/syncStatus';
import { VehicleCard } from './VehicleCard';

export const VehiclesScreen = () => {
  const { t } = useTranslation('vehicles');
  const dispatch = useDispatch();
  const vehicles = useSelector(state => selectRecords(state, 'vehicles'));

  return (
    <Screen title={t('title')} onRefresh={() => dispatch(syncNow())}>
      {vehicles.map(vehicle => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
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
