/** Returns a comparator that orders by a text such as an ISO date, ascending. */
export function compareBy<Item>(getKey: (item: Item) => string): (left: Item, right: Item) => number {
  return (left, right) => Number(getKey(left) > getKey(right)) - Number(getKey(left) < getKey(right));
}
