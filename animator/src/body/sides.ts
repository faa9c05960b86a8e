export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** `Sided<'knee'>` is `'leftKnee' | 'rightKnee'`. */
export type Sided<Name extends string> = `${Side}${Capitalize<Name>}`;

/** The sign of X on each side. */
export const SIDE_SIGNS = { left: 1, right: -1 } as const;

export function addSide<Name extends string>(side: Side, name: Name): Sided<Name> {
  return `${side}${name.charAt(0).toUpperCase()}${name.slice(1)}` as Sided<Name>;
}

/** Swaps a leading `left` or `right`; other names are returned unchanged. */
export function swapSide<Name extends string>(name: Name): Name {
  return name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')) as Name;
}

/** Indexes paired definitions by `leftName`, `rightName` and `name`, which holds the items of both sides. */
export function indexBySide<Name extends string, Definition, Item>(
  definitions: Record<Name, Definition>,
  createItems: (definition: Definition, side: Side, name: Name) => Item[],
): Record<Name | Sided<Name>, Item[]> {
  const entries = (Object.keys(definitions) as Name[]).flatMap((name) => {
    const left = createItems(definitions[name], 'left', name);
    const right = createItems(definitions[name], 'right', name);
    return [
      [addSide('left', name), left],
      [addSide('right', name), right],
      [name, [...left, ...right]],
    ];
  });
  return Object.fromEntries(entries) as Record<Name | Sided<Name>, Item[]>;
}
