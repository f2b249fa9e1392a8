import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { ListCell } from './list-cell';
import { ScreenPlaceContext } from './screen-context.ts';

/** Draws only the rows in sight. For one that loads page by page, use PagedList. */
export function LongList<Item>({ renderItem, ...props }: FlashListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const topRow = useRef(0);
  const rowsDrawn = useRef(0);
  // In a browser the rows of a covered screen have no height, and the list would go on drawing and loading more to fill itself.
  const isCovered = useContext(ScreenPlaceContext).focused === false && Platform.OS === 'web';

  // Being covered also costs it its place.
  useEffect(() => {
    const index = topRow.current;
    if (isCovered && index > 0) return () => void list.current?.scrollToIndex({ index, animated: false });
  }, [isCovered]);

  return (
    <FlashList
      ref={list}
      CellRendererComponent={ListCell}
      {...props}
      {...(isCovered && {
        data: props.data?.slice(0, rowsDrawn.current),
        onEndReached: null,
        ListEmptyComponent: null,
      })}
      onScroll={(event) => {
        if (!isCovered && rowsDrawn.current > 0) topRow.current = list.current?.getFirstVisibleIndex() ?? 0;
        props.onScroll?.(event);
      }}
      renderItem={(row) => {
        rowsDrawn.current = Math.max(rowsDrawn.current, row.index + 1);
        return renderItem?.(row) ?? null;
      }}
    />
  );
}
