import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, ListGroup } from '../../../ui/index.ts';

const FIRST_COUNT = 5;
const MORE_COUNT = 50;

/** The first few of what may be thousands of rows, and a way to see more. Each row brings its own key. */
export function ShortList<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}): ReactNode {
  const [count, setCount] = useState(FIRST_COUNT);
  const hidden = items.length - count;
  return (
    <ListGroup>
      {items.slice(0, count).map(renderItem)}
      {hidden > 0 && (
        <Button
          label={`Show more (${hidden.toLocaleString()})`}
          variant="ghost"
          onPress={() => setCount(count + MORE_COUNT)}
        />
      )}
    </ListGroup>
  );
}
