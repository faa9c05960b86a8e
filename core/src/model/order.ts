/** Returns a comparator that orders by a text such as an ISO date, ascending. */
export function compareBy<Item>(getKey: (item: Item) => string): (left: Item, right: Item) => number {
  return function compareItems(left, right) {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    return leftKey < rightKey ? -1 : Number(leftKey !== rightKey);
  };
}
