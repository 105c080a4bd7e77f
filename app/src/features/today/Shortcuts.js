import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, SectionHeading, Sheet, Tile, TileGrid } from '../../controls';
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

const Tiles = ({ onLeave }) => {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const unread = useSelector(selectUnreadCount);

  const open = route => {
    onLeave?.();
    navigation.navigate(route);
  };

  return (
    <TileGrid>
      {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => (
        <Tile
          key={route}
          icon={icon}
          count={route === 'Messages' ? unread : 0}
          label={t(`tile.${route}`)}
          onPress={() => open(route)}
        />
      ))}
    </TileGrid>
  );
};

export const Shortcuts = memo(() => {
  const { t } = useTranslation('today');

  return (
    <>
      <SectionHeading title={t('shortcuts')} />
      <Tiles />
    </>
  );
});

/** The same tiles in a sheet, since a busy day pushes the grid far down. */
export const MenuButton = () => {
  const { t } = useTranslation('today');
  const [isOpen, setOpen] = useState(false);

  const close = () => setOpen(false);

  return (
    <>
      <Button
        variant="inverse"
        icon="view-grid-outline"
        title={t('menu')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('menu')} onClose={close}>
        <Tiles onLeave={close} />
      </Sheet>
    </>
  );
};
