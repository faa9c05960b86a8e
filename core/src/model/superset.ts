/** Consecutive items that are linked form a superset: their sets alternate, with a rest after each round. */
interface LinkedItem {
  isSupersetWithNext?: boolean;
}

/** Returns the indexes of the superset that contains `itemIndex`, or only `itemIndex` if it is in none. */
export function listSupersetIndexes(items: readonly LinkedItem[], itemIndex: number): number[] {
  let firstIndex = itemIndex;
  let lastIndex = itemIndex;
  while (items[firstIndex - 1]?.isSupersetWithNext) firstIndex -= 1;
  while (items[lastIndex]?.isSupersetWithNext && lastIndex < items.length - 1) lastIndex += 1;
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the items that `isKept` accepts. Removing the end of a superset does not link it to the item after it. */
export function filterLinkedItems<Item extends LinkedItem>(
  items: readonly Item[],
  isKept: (itemIndex: number) => boolean,
): Item[] {
  return items.flatMap((item, itemIndex) => {
    if (!isKept(itemIndex)) return [];
    const hasLaterPartner = listSupersetIndexes(items, itemIndex).some((index) => index > itemIndex && isKept(index));
    return { ...item, isSupersetWithNext: hasLaterPartner || undefined };
  });
}

/** A moved item belongs to a superset if it stays within its own, or lands between the items of another. */
export function moveLinkedItem<Item extends LinkedItem>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const movedItem = items[fromIndex];
  const result = filterLinkedItems(items, (index) => index !== fromIndex);
  if (!movedItem) return result;
  result.splice(toIndex, 0, { ...movedItem, isSupersetWithNext: result[toIndex - 1]?.isSupersetWithNext });
  return listSupersetIndexes(items, fromIndex).includes(toIndex)
    ? result.map((item, index) => ({ ...item, isSupersetWithNext: items[index]?.isSupersetWithNext }))
    : result;
}
