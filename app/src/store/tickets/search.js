import { squash } from '@fieldjob/domain/text';
import { weakMapMemoize } from '@reduxjs/toolkit';
import Fuse from 'fuse.js';
import { byDay, byFilter, dayOf } from './listing';

const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 32;
const TICKETS_AT_A_TIME = 500;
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
    // Joined, it is one flat string, which is quicker to search.
    const text = [site, reference].join('|');
    indexed.set(ticket, { ticket, reference, site, text });
  }
  return indexed.get(ticket);
};

const entriesOf = weakMapMemoize(tickets => tickets.map(entryOf));

const ticketsWhere = (tickets, matches) =>
  entriesOf(tickets)
    .filter(matches)
    .map(entry => entry.ticket);

/** Tickets that have the query as typed, else each of its words, whatever the case or spacing. */
export const findExact = (tickets, query) => {
  const phrase = squash(query);
  if (!phrase) return tickets;
  const words = query.split(/\s+/).map(squash).filter(Boolean);
  const found = ticketsWhere(tickets, ({ text }) => text.includes(phrase));
  return found.length > 0 || words.length === 1
    ? found
    : ticketsWhere(tickets, ({ text }) =>
        words.every(word => text.includes(word)),
      );
};

// Lets taps through between slices, and ends early on `signal`.
const inSlices = async (items, size, signal, work) => {
  for (let at = 0; at < items.length; at += size) {
    await new Promise(resolve => setTimeout(resolve));
    if (signal?.aborted) return;
    work(items.slice(at, at + size));
  }
};

/** Reads the tickets' text and days ahead of the first keystroke or filter. */
export const prepareSearch = async (tickets, signal) => {
  await inSlices(tickets, TICKETS_AT_A_TIME, signal, some =>
    some.forEach(ticket => {
      entryOf(ticket);
      dayOf(ticket);
    }),
  );
  await inSlices(Object.values(byFilter(tickets)), 1, signal, ([list]) =>
    byDay(list),
  );
  if (!signal.aborted) entriesOf(tickets);
};

/** The tickets nearest to a mistyped query. Fuse is slow, so it reads each distinct text once. */
export const findNear = async (tickets, query, signal) => {
  const phrase = squash(query);
  if (phrase.length < SHORTEST_TYPO || phrase.length > LONGEST_TYPO) return [];
  const entries = entriesOf(tickets);
  const texts = [
    ...new Set(entries.map(entry => entry.site)),
    ...(/\d/.test(phrase) ? entries.map(entry => entry.reference) : []),
  ];

  const hits = [];
  await inSlices(texts, TEXTS_AT_A_TIME, signal, some =>
    hits.push(...new Fuse(some, FUZZY).search(phrase)),
  );

  const best = hits.reduce((least, hit) => Math.min(least, hit.score), 1);
  const nearest = new Set(
    hits.filter(hit => hit.score === best).map(hit => hit.item),
  );
  return ticketsWhere(
    tickets,
    entry => nearest.has(entry.site) || nearest.has(entry.reference),
  );
};
