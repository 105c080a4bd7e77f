import { localDate } from '@fieldjob/domain/dates';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { List, Loading } from '../../../controls';
import { useNow } from '../../../hooks/useNow';
import { useRefresh } from '../../../hooks/useRefresh';
import { formatRelativeDay } from '../../../locales/format';
import { i18n } from '../../../locales/i18n';
import { byFilter, listDays } from '../../../store/tickets/listing';
import { TicketCard } from '../TicketCard';
import { NoTickets } from './NoTickets';

const FIRST_ROWS = 40;
// Each row drawn out of sight is redrawn on every keystroke.
const DRAW_AHEAD = 120;

// A keystroke lists dozens of days, so each heading is worded once.
const dayText = weakMapMemoize(formatRelativeDay);
const countText = weakMapMemoize(count => i18n.t('tickets:count', { count }));

/**
 * Tickets under their days. The list is given more rows as its end nears, so a
 * keystroke costs the same with 20,000 tickets as with 40.
 */
export const TicketList = ({
  tickets,
  query,
  filter,
  sort,
  here,
  header,
  isSearch,
  isLooking,
  onChoose,
}) => {
  const now = useNow();
  const refresh = useRefresh();
  const listRef = useRef(null);
  const view = `${sort}/${query}`;
  const [reach, setReach] = useState({ view, limit: FIRST_ROWS });
  const limit = reach.view === view ? reach.limit : FIRST_ROWS;
  const today = localDate(now);

  const sections = useMemo(
    () =>
      listDays(tickets, { filter, sort, here, today, limit }).map(
        ({ day, total, data }) => ({
          title: dayText(day, today),
          detail: countText(total),
          data,
        }),
      ),
    [tickets, filter, sort, here, today, limit],
  );

  const reachFurther = () => {
    if (limit < byFilter(tickets)[filter].length)
      setReach({ view, limit: limit * 2 });
  };
  const renderItem = useCallback(
    ({ item }) => <TicketCard ticket={item} now={now} here={here} />,
    [now, here],
  );

  useLayoutEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [view]);

  const empty = isLooking ? (
    <Loading />
  ) : (
    <NoTickets
      filter={filter}
      isSearch={isSearch}
      elsewhere={tickets.length}
      onShowAll={() => onChoose('all')}
    />
  );

  return (
    <List
      ref={listRef}
      keyedByPlace
      sections={sections}
      renderItem={renderItem}
      drawDistance={DRAW_AHEAD}
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={3}
      onEndReached={reachFurther}
      onRefresh={refresh}
      header={header}
      empty={empty}
    />
  );
};
