import { TICKET_FILTERS } from '@fieldjob/domain/schedule';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Pane } from '../../../controls';
import { TicketList } from './TicketList';

// Asleep, it stays as it was last drawn, so typing redraws one list and not four.
const Sleeper = memo(
  ({ isAwake, ...list }) => isAwake && <TicketList {...list} />,
  (last, next) => !next.isAwake || shallowEqual(last, next),
);

/** A list for each filter, which keeps its place. The `pressed` one is drawn while the finger is still down. */
export const FilterPanes = ({ filter, pressed, header, ...list }) =>
  Object.keys(TICKET_FILTERS).map(name => (
    <Pane key={name} hidden={name !== filter}>
      <Sleeper
        isAwake={name === filter || name === pressed}
        filter={name}
        header={name === filter && header}
        {...list}
      />
    </Pane>
  ));
