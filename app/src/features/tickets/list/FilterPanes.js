import { TICKET_FILTERS } from '@fieldjob/domain/schedule';
import { memo, startTransition, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Pane } from '../../../controls';
import { SLIDE_MS } from '../../../theme';
import { TicketList } from './TicketList';

const FILTERS = Object.keys(TICKET_FILTERS);

// Asleep, it stays as it was last drawn, so typing redraws one list and not four.
const Sleeper = memo(
  ({ isAwake, ...list }) => isAwake && <TicketList {...list} />,
  (last, next) => !next.isAwake || shallowEqual(last, next),
);

/** Names each filter in turn, once the screen has slid in, giving way to taps. */
const useFilterToPrepare = () => {
  const [turn, setTurn] = useState(0);

  useEffect(() => {
    if (turn === FILTERS.length) return undefined;
    const timer = setTimeout(
      () => startTransition(() => setTurn(turn + 1)),
      turn === 0 ? SLIDE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [turn]);

  return FILTERS[turn];
};

/** A list for each filter, which keeps its place. The `pressed` one catches up while the finger is still down. */
export const FilterPanes = ({ filter, pressed, header, ...list }) => {
  const awake = [filter, pressed, useFilterToPrepare()];

  return FILTERS.map(name => (
    <Pane
      key={name}
      hidden={name !== filter}
      isNext={name !== filter && awake.includes(name)}
    >
      <Sleeper
        isAwake={awake.includes(name)}
        filter={name}
        header={name === filter && header}
        {...list}
      />
    </Pane>
  ));
};
