import { useEffect, useMemo, useState } from 'react';
import { NONE } from '../../../store/memo';
import {
  findExact,
  findNear,
  prepareSearch,
} from '../../../store/tickets/search';

/** The tickets that match. Failing any, the nearest follow once `isLooking` is over. */
export const useTicketSearch = (tickets, query) => {
  const exact = useMemo(() => findExact(tickets, query), [tickets, query]);
  const [near, setNear] = useState(null);
  const isMiss = exact.length === 0 && tickets.length > 0;

  useEffect(() => {
    const preparation = new AbortController();
    prepareSearch(tickets, preparation.signal);
    return () => preparation.abort();
  }, [tickets]);

  useEffect(() => {
    if (!isMiss) {
      setNear(null);
      return undefined;
    }
    const search = new AbortController();
    findNear(tickets, query, search.signal).then(found => {
      if (!search.signal.aborted) setNear({ query, found });
    });
    return () => search.abort();
  }, [isMiss, tickets, query]);

  if (!isMiss) return { found: exact };
  // The last near matches stay while the next are sought, so the list does not blink.
  return {
    found: near?.found ?? NONE,
    isMiss,
    isLooking: near?.query !== query,
  };
};
