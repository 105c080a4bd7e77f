import { weakMapMemoize } from '@reduxjs/toolkit';

export const NONE = Object.freeze([]);

const lastLists = new WeakMap();

/** Gives the list that this scope gave last time, if it has the same items. */
export const stable = (scope, list) => {
  if (list.length === 0) return NONE;
  if (!lastLists.has(list[0])) lastLists.set(list[0], new Map());
  const byScope = lastLists.get(list[0]);
  const last = byScope.get(scope);
  const isSame =
    last?.length === list.length && last.every((item, i) => item === list[i]);
  if (!isSame) byScope.set(scope, list);
  return byScope.get(scope);
};

export const listOf = weakMapMemoize(rows => [...rows.values()]);

export const byId = weakMapMemoize(
  records => new Map(records.map(record => [record.id, record])),
);
