const renderedKeys = new Map<string, string>();

/** String children become text nodes, so names and mail are never parsed as markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<Omit<HTMLElementTagNameMap[Tag], 'innerHTML' | 'outerHTML'>>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id ${id}`);
  return element;
}

/** Rebuilds an element's children only when `data` changes, which preserves focus and selection. */
export function renderChildren(id: string, data: unknown, createChildren: () => Node[]): void {
  const key = JSON.stringify([data]);
  if (renderedKeys.get(id) === key) return;
  renderedKeys.set(id, key);
  getElement(id).replaceChildren(...createChildren());
}

export function createTimeElement(ts: string): HTMLElement {
  return createElement('time', { dateTime: ts }, new Date(ts).toLocaleTimeString());
}

export function renderList<Item>(
  id: string,
  items: Item[],
  emptyText: string,
  createContent: (item: Item) => (Node | string)[],
): void {
  renderChildren(id, items, () =>
    items.length === 0
      ? [createElement('li', { className: 'note' }, emptyText)]
      : items.map((item) => createElement('li', {}, ...createContent(item))),
  );
}
