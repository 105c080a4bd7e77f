import { viewersOf } from '../store/collections.js';

const TRAVELS_WITH_TICKET = [
  'statusEvents',
  'ticketNotes',
  'submissions',
  'messages',
];

function moveView(changes, collection, record, { before, after }) {
  const viewers = viewersOf(collection, record, after);
  if (viewers.includes(after.assignedEngineerId)) {
    changes.show(after.assignedEngineerId, collection, record.id);
  }
  for (const viewer of viewersOf(collection, record, before)) {
    if (!viewers.includes(viewer)) changes.hide(viewer, collection, record.id);
  }
}

/** A ticket on a new visit reaches its engineer with all its past, however old. */
export async function handOverTickets(changes) {
  const moves = new Map();
  for (const move of changes.changed('tickets')) {
    const { id, before, after } = move;
    if (!before || before.visit === after.visit) continue;
    moves.set(id, move);
    changes.hide(before.assignedEngineerId, 'tickets', id);
    changes.show(after.assignedEngineerId, 'tickets', id);
  }
  for (const collection of TRAVELS_WITH_TICKET) {
    await changes.load(collection, 'ticketId', [...moves.keys()]);
    for (const record of changes.all(collection)) {
      const move = moves.get(record.ticketId);
      if (move) moveView(changes, collection, record, move);
    }
  }
}
