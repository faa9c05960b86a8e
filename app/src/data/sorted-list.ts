import { compareBy } from '@workout/core/model/order';
import type { WithId } from './records';

/**
 * Returns a memoized function that lists records by descending key. It keeps the unchanged entries of its previous
 * result in order, so that one change to a long log does not cost a full sort.
 */
export function createSortedLister<Body extends object>(
  getKey: (body: Body) => string,
): (records: Record<string, Body>) => WithId<Body>[] {
  const compareBodies = compareBy(getKey);
  let previousRecords: Record<string, Body> = {};
  let list: WithId<Body>[] = [];
  return function listRecords(records) {
    if (records === previousRecords) return list;
    list = list.filter(({ id }) => records[id] === previousRecords[id]);
    for (const id of Object.keys(records)) {
      const body = records[id];
      if (body && body !== previousRecords[id]) list.push({ ...body, id });
    }
    previousRecords = records;
    return list.sort((left, right) => compareBodies(right, left));
  };
}
