// A file may arrive before or after its form or note, and is `late` either way.
import { isVisitWithdrawn } from '#domain/flags';

/** Flags those files of late evidence that are already here. */
export function flagFilesLate(changes, mediaIds = []) {
  for (const id of mediaIds) {
    const media = changes.get('media', id);
    if (media) changes.update('media', { ...media, flags: ['late'] });
  }
}

/** Whether a file that arrives now for this form, note or expense is late. */
export async function isFileLate(changes, { flags, ticketId, visit }) {
  if (flags.includes('late')) return true;
  if (!visit) return false;
  await changes.load('tickets', 'id', [ticketId]);
  return isVisitWithdrawn(changes.get('tickets', ticketId), visit);
}
