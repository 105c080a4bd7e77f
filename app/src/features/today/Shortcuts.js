import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SectionHeading, Tile, TileGrid } from '../../controls';
import { selectUnreadCount } from '../../store/messages/selectors';

const ICONS_BY_ROUTE = {
  Tickets: 'clipboard-text-outline',
  Messages: 'message-text-outline',
  Timesheet: 'clock-outline',
  Expenses: 'receipt-text-outline',
  Mileage: 'map-marker-distance',
  Vehicles: 'van-utility',
  Leave: 'beach',
  Documents: 'folder-outline',
  Knowledge: 'book-open-variant',
};

export const Shortcuts = memo(() => {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const unread = useSelector(selectUnreadCount);

  return (
    <>
      <SectionHeading title={t('shortcuts')} />
      <TileGrid>
        {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => (
          <Tile
            key={route}
            icon={icon}
            count={route === 'Messages' ? unread : 0}
            label={t(`tile.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </TileGrid>
    </>
  );
});
