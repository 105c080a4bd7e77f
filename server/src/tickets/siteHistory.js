import { SITE_HISTORY_VISITS } from '#domain/sites';
import { isBlank } from '#domain/text';
import { isOpen } from '#domain/ticketStatus';
import { siteIdOf } from '../store/collections.js';
import { visitId } from './visits.js';

// These are about the engineer's day, not about the site.
const PERSONAL_NOTES = ['seen', 'accepted', 'declined', 'eta'];

/** Loads the visits' records, and gives a look-up of one visit's, in push order. */
async function loadEvidence(changes, collection, visits) {
  await changes.load(
    collection,
    'ticketId',
    visits.map(visit => visit.ticketId),
  );
  const byVisit = new Map(visits.map(visit => [visit.id, []]));
  for (const record of changes
    .all(collection)
    .sort((a, b) => a.sequence - b.sequence)) {
    byVisit.get(visitId(record.ticketId, record.visit))?.push(record);
  }
  return visit => byVisit.get(visit.id);
}

/** A visit as the next engineer sees it, or undefined if it tells them nothing. */
function summarise(visit, engineer, { events, notes, forms }) {
  const assessments = forms.filter(form => form.kind === 'risk_assessment');
  const told = notes.filter(
    note => !PERSONAL_NOTES.includes(note.kind) && !isBlank(note.body),
  );
  const reachedSite = events.some(event => event.to === 'on_site');
  if (!reachedSite && !told.length && !assessments.length) return undefined;

  const latestHazards = new Map(
    assessments
      .flatMap(form => form.hazards)
      .map(hazard => [`${hazard.key}\n${hazard.name}`, hazard]),
  );
  const { ticketId, reference, finishedAt, ending, description } = visit;
  return {
    ticketId,
    reference,
    visit: visit.visit,
    finishedAt,
    ending,
    engineerName: engineer.displayName,
    description,
    notes: told.map(({ kind, body, at }) => ({ kind, body, at })),
    hazards: [...latestHazards.values()],
    stops: assessments
      .filter(form => form.outcome === 'stop')
      .map(form => ({
        at: form.submittedAt,
        reason: form.stopCauses.join('; '),
      })),
  };
}

/** Each site keeps its own latest visits, so this costs the same however old it is. */
async function addVisitsToSites(changes) {
  const visits = changes.changed('visits').map(({ after }) => after);
  const eventsOf = await loadEvidence(changes, 'statusEvents', visits);
  const notesOf = await loadEvidence(changes, 'ticketNotes', visits);
  const formsOf = await loadEvidence(changes, 'submissions', visits);
  await changes.load(
    'engineers',
    'id',
    visits.map(visit => visit.engineerId),
  );
  await changes.load(
    'sites',
    'id',
    visits.map(visit => visit.siteId),
  );

  for (const visit of visits) {
    const summary = summarise(
      visit,
      changes.get('engineers', visit.engineerId),
      {
        events: eventsOf(visit),
        notes: notesOf(visit),
        forms: formsOf(visit),
      },
    );
    if (!summary) continue;
    const others = (changes.get('sites', visit.siteId)?.history ?? []).filter(
      other => visitId(other.ticketId, other.visit) !== visit.id,
    );
    const history = [summary, ...others]
      .sort((a, b) => b.finishedAt.localeCompare(a.finishedAt))
      .slice(0, SITE_HISTORY_VISITS);
    changes.update('sites', { id: visit.siteId, history });
  }
}

/** Gives every open ticket that these changes touch its site's present history. */
export async function refreshSiteHistory(changes) {
  await addVisitsToSites(changes);
  const changedSites = new Set(changes.changed('sites').map(({ id }) => id));
  await changes.load('tickets', 'siteId', [...changedSites]);

  const due = changes
    .all('tickets')
    .filter(
      ticket => isOpen(ticket) && (changedSites.size || !ticket.siteHistory),
    )
    .map(ticket => ({ ticket, siteId: siteIdOf(ticket) }))
    .filter(
      ({ ticket, siteId }) => !ticket.siteHistory || changedSites.has(siteId),
    );
  await changes.load(
    'sites',
    'id',
    due.map(({ siteId }) => siteId),
  );
  for (const { ticket, siteId } of due) {
    const siteHistory = changes.get('sites', siteId)?.history ?? [];
    changes.save('tickets', { ...ticket, siteHistory });
  }
}
