import { noteFlags } from '#domain/flags';
import { metersFromSite } from '#domain/geo';
import { checkTicketNote } from '#domain/ticketNotes';
import { assertValid } from '../../errors.js';
import { revisit } from '../../tickets/visits.js';
import { assertRepeat } from '../sender.js';

export function ticketNotes(sender, note, stored) {
  if (stored) return assertRepeat(stored, note);
  const { ticket, visit, isLate } = sender.visit(note);
  assertValid(checkTicketNote(note));
  sender.assertOwnsMedia('mediaIds', note.mediaIds);
  const saved = sender.save(
    'ticketNotes',
    {
      ...note,
      visit,
      ticketStatus: note.ticketStatus ?? ticket.status,
      distanceFromSiteMeters: metersFromSite(ticket, note),
    },
    // Opening a cancelled ticket is nothing for the office to act on.
    [...noteFlags(note), isLate && note.kind !== 'seen' && 'late'],
  );
  revisit(sender.changes, saved);
}
