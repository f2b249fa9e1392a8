import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ListCell } from './list-cell';

/** Draws only the rows in sight. For one that loads page by page, use PagedList. */
export function LongList<Item>(props: FlashListProps<Item>): ReactNode {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
