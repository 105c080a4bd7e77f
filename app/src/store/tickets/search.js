import { squash } from '@fieldjob/domain/text';
import { weakMapMemoize } from '@reduxjs/toolkit';
import Fuse from 'fuse.js';

const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 32;
const TEXTS_AT_A_TIME = 150;
// About one wrong letter in three, anywhere in the text.
const FUZZY = {
  threshold: 0.34,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

const indexed = new WeakMap();

const entryOf = ticket => {
  if (!indexed.has(ticket)) {
    const reference = squash(ticket.reference);
    const site = `${squash(ticket.customerName)}|${squash(ticket.siteAddress)}`;
    indexed.set(ticket, { ticket, reference, site });
  }
  return indexed.get(ticket);
};

const entriesOf = weakMapMemoize(tickets => tickets.map(entryOf));

const ticketsWhere = (tickets, matches) =>
  entriesOf(tickets)
    .filter(matches)
    .map(entry => entry.ticket);

const has = (entry, term) =>
  entry.site.includes(term) || entry.reference.includes(term);

/** Tickets that have the query as typed, else each of its words, whatever the case or spacing. */
export const findExact = (tickets, query) => {
  const phrase = squash(query);
  if (!phrase) return tickets;
  const words = query.split(/\s+/).map(squash).filter(Boolean);
  const found = ticketsWhere(tickets, entry => has(entry, phrase));
  return found.length > 0 || words.length === 1
    ? found
    : ticketsWhere(tickets, entry => words.every(word => has(entry, word)));
};

const breathe = () => new Promise(resolve => setTimeout(resolve));

/**
 * The tickets nearest to a mistyped query. Fuse is slow on a phone, so it reads
 * each distinct text once, lets taps through as it goes, and ends on `signal`.
 */
export const findNear = async (tickets, query, signal) => {
  const phrase = squash(query);
  if (phrase.length < SHORTEST_TYPO || phrase.length > LONGEST_TYPO) return [];
  const entries = entriesOf(tickets);
  const texts = [
    ...new Set(entries.map(entry => entry.site)),
    ...(/\d/.test(phrase) ? entries.map(entry => entry.reference) : []),
  ];

  const hits = [];
  for (let at = 0; at < texts.length; at += TEXTS_AT_A_TIME) {
    await breathe();
    if (signal?.aborted) return [];
    const some = texts.slice(at, at + TEXTS_AT_A_TIME);
    hits.push(...new Fuse(some, FUZZY).search(phrase));
  }

  const best = hits.reduce((least, hit) => Math.min(least, hit.score), 1);
  const nearest = new Set(
    hits.filter(hit => hit.score === best).map(hit => hit.item),
  );
  return ticketsWhere(
    tickets,
    entry => nearest.has(entry.site) || nearest.has(entry.reference),
  );
};
