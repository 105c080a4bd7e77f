import { weakMapMemoize } from '@reduxjs/toolkit';

/** Lists by key, in the order met. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/** Lists by a field's value. The same records are only grouped once. */
export const byField = weakMapMemoize((records, field) =>
  groupBy(records, record => record[field]),
);
