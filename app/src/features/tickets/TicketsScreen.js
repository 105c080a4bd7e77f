import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Announcement, Screen, SearchBar, Text } from '../../controls';
import { selectTicketNotices } from '../../store/notices';
import { byFilter } from '../../store/tickets/listing';
import { selectListedTickets } from '../../store/tickets/selectors';
import { LocationNotice } from '../location/LocationNotice';
import { FilterPanes } from './list/FilterPanes';
import { Filters } from './list/Filters';
import { SortSheet } from './list/SortSheet';
import { useSteadyPosition } from './useSteadyPosition';
import { useTicketSearch } from './list/useTicketSearch';
import { TicketNotices } from './TicketNotices';

export const TicketsScreen = () => {
  const { t } = useTranslation('tickets');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('assigned');
  const [pressed, setPressed] = useState(null);
  const [sort, setSort] = useState('time');
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const tickets = useSelector(selectListedTickets);
  const hasNotices = useSelector(selectTicketNotices).length > 0;
  const { found, isMiss, isLooking } = useTicketSearch(tickets, query);
  const here = useSteadyPosition(sort === 'distance');

  const isNear = isMiss && byFilter(found)[filter].length > 0;
  const isLocating = sort === 'distance' && !here;
  const actions = useMemo(
    () => [
      {
        icon: 'sort',
        label: t('sortBy'),
        onPress: () => setIsChoosingSort(true),
      },
    ],
    [t],
  );

  const choose = useCallback(name => {
    setFilter(name);
    setPressed(null);
  }, []);

  const toolbar = (
    <>
      <SearchBar
        label={t('search')}
        placeholder={t('searchHint')}
        value={query}
        onChangeText={setQuery}
      />
      <Filters
        tickets={found}
        value={filter}
        onPressIn={setPressed}
        onChange={choose}
      />
    </>
  );
  const header = (hasNotices || isNear || isLocating) && (
    <>
      <TicketNotices />
      {isLocating && <LocationNotice />}
      {isNear && <Announcement title={t('near')} />}
      {(isNear || isLocating) && (
        <Text variant="secondary" color="muted">
          {t(isNear ? 'near' : 'locating')}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={sort !== 'time' && t(`sorted.${sort}`)}
      actions={actions}
      toolbar={toolbar}
      scroll={false}
    >
      <FilterPanes
        tickets={found}
        query={query}
        filter={filter}
        pressed={pressed}
        sort={sort}
        here={here}
        header={header}
        isSearch={found !== tickets}
        isLooking={isLooking}
        onChoose={choose}
      />
      {isChoosingSort && (
        <SortSheet
          sort={sort}
          onChoose={setSort}
          onClose={() => setIsChoosingSort(false)}
        />
      )}
    </Screen>
  );
};
