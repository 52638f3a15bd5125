/** The list with `next` in the place of `old`, or at its end when there is no old one. */
export const replaceOrAdd = <Item>(items: readonly Item[], old: Item | undefined, next: Item) =>
    old ? items.map((item) => (item === old ? next : item)) : [...items, next];

export const without = <Item>(items: readonly Item[], gone: Item | undefined) =>
    items.filter((item) => item !== gone);

export const withMember = <Item>(items: readonly Item[], member: Item, included: boolean) =>
    included ? [...without(items, member), member] : without(items, member);
