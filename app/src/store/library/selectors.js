import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import Fuse from 'fuse.js';
import { groupBy } from '../groupBy';
import { selectRecords } from '../records';

// On a phone, localeCompare builds a collator for every comparison.
const byName = new Intl.Collator('en-GB', { numeric: true }).compare;

const selectByTitle = collection =>
  createSelector([state => selectRecords(state, collection)], records =>
    [...records].sort((a, b) => byName(a.title, b.title)),
  );

/** `{name, items}` by name, with the nameless group last. */
const namedGroups = (records, field) =>
  [...groupBy(records, record => record[field]?.trim() ?? '')]
    .map(([name, items]) => ({ name, items }))
    .sort((a, b) => !a.name - !b.name || byName(a.name, b.name));

export const selectFolders = createSelector(
  [selectByTitle('documents')],
  documents => namedGroups(documents, 'folder'),
);

export const selectArticles = selectByTitle('articles');

export const selectCategories = createSelector([selectArticles], articles =>
  namedGroups(articles, 'category'),
);

const searchTextOf = weakMapMemoize(({ title, category, bodyMarkdown }) => ({
  heading: `${title} ${category}`.toLowerCase(),
  all: `${title} ${category} ${bodyMarkdown}`.toLowerCase(),
}));

const fuseOf = weakMapMemoize(
  articles =>
    new Fuse(articles, {
      keys: ['title', 'category'],
      threshold: 0.34,
      ignoreLocation: true,
    }),
);

/** Articles with every word, those with them in the title first; else the nearest titles. */
export const searchArticles = (articles, query) => {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return articles;
  const hasWordsIn = part => article =>
    words.every(word => searchTextOf(article)[part].includes(word));
  const matches = articles.filter(hasWordsIn('all'));
  return matches.length > 0
    ? [...new Set([...matches.filter(hasWordsIn('heading')), ...matches])]
    : fuseOf(articles)
        .search(words.join(' '))
        .map(({ item }) => item);
};
