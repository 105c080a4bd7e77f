import { isClockWrong, isVisitWithdrawn } from '#domain/flags';
import { found } from '#domain/problems';
import { reject } from '../errors.js';
import { flagFilesLate } from '../uploads/lateFiles.js';
import { isSame } from '../store/records.js';
import { visitsBy } from '../tickets/visits.js';

// The server works these out, so a faithful repeat may differ in them.
const DERIVED = ['state', 'status', 'mediaIds', 'points', 'distanceMeters'];

/** A record that can no longer change may only be repeated. */
export function assertRepeat(stored, sent) {
  const field = Object.keys(sent).find(
    key => !DERIVED.includes(key) && !isSame(sent[key], stored[key]),
  );
  if (field)
    reject(field, 'This has been submitted and cannot be changed', 'read_only');
}

/** The engineer behind one pushed write: what they may name, and how it is kept. */
export function senderOf(
  changes,
  { engineer, clockSkewMs, vehiclesEverHeld },
  clientId,
) {
  /** A ticket that is or was theirs, with the numbers of their visits. */
  function ticket(ticketId) {
    const named = changes.get('tickets', ticketId);
    const visits = named ? visitsBy(changes, named, engineer.id) : [];
    if (!visits.length)
      reject(
        'ticketId',
        `Ticket "${ticketId}" is not one of yours`,
        'not_found',
      );
    return { ticket: named, visits };
  }

  /** The visit that evidence is for, and whether the office has ended it. */
  function visit({ ticketId, visit: claimed }) {
    const { ticket: named, visits } = ticket(ticketId);
    const number = claimed ?? visits.at(-1);
    if (!visits.includes(number)) {
      reject(
        'visit',
        `Visit ${number} of this ticket is not one of yours`,
        'not_found',
      );
    }
    const isLate = isVisitWithdrawn(named, number);
    return { ticket: named, visit: number, isLate };
  }

  /** A vehicle that is or was theirs, unless it has been withdrawn. */
  function vehicle(vehicleId) {
    if (!vehiclesEverHeld.has(vehicleId)) {
      reject(
        'vehicleId',
        `Vehicle "${vehicleId}" is not one of yours`,
        'not_found',
      );
    }
    const isLate = !engineer.vehicleIds.includes(vehicleId);
    return { vehicle: changes.get('vehicles', vehicleId), isLate };
  }

  // A file that has not arrived yet may be named.
  function assertOwnsMedia(field, mediaIds = []) {
    const foreign = mediaIds.find(
      id =>
        (changes.get('media', id)?.engineerId ?? engineer.id) !== engineer.id,
    );
    if (foreign)
      reject(field, `File "${foreign}" is not one of yours`, 'not_found');
  }

  function save(collection, record, raised = []) {
    const earlier = changes.get(collection, record.id);
    const flags = found(...raised, isClockWrong(clockSkewMs) && 'wrong_clock');
    const hasNewFlag = flags.some(flag => !earlier?.flags.includes(flag));
    if (flags.includes('late')) flagFilesLate(changes, record.mediaIds);
    return changes.save(collection, {
      ...record,
      engineerId: engineer.id,
      engineerName: engineer.displayName,
      clientId,
      sequence: earlier?.sequence ?? changes.nextSequence(),
      receivedAt: changes.now,
      clockSkewMs,
      flags: [...new Set([...(earlier?.flags ?? []), ...flags])],
      handled: hasNewFlag ? undefined : earlier?.handled,
    });
  }

  return { changes, engineer, ticket, visit, vehicle, assertOwnsMedia, save };
}
