import { type ReactNode, type RefObject, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

/** Long enough for a fling to end, so that nothing is moved in mid-scroll. */
const SETTLE_MS = 80;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

function putInOrder(list: Element): void {
  const cells = [...list.children].filter((cell) => indexes.has(cell));
  const ordered = [...cells].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  if (ordered.every((cell, place) => cell === cells[place])) return;
  // A node that is moved loses the focus and the click in progress, so the others are moved around that one.
  const place = Math.max(
    0,
    ordered.findIndex((cell) => cell.matches(':focus-within, :active')),
  );
  ordered[place]?.before(...ordered.slice(0, place));
  ordered[place]?.after(...ordered.slice(place + 1));
}

/** FlashList recycles cells in any order, but the Tab key and screen readers follow the document. This keeps the two alike. */
export function ListCell({
  index,
  ref,
  ...view
}: ViewProps & { index: number; ref: RefObject<View | null> }): ReactNode {
  useEffect(() => {
    const cell = ref.current as unknown as Element | null;
    const list = cell?.parentElement;
    if (!cell || !list) return;
    indexes.set(cell, index);
    clearTimeout(timers.get(list));
    timers.set(list, setTimeout(putInOrder, SETTLE_MS, list));
  }, [index, ref]);
  return <View ref={ref} {...view} />;
}
