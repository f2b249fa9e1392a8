import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useContext, useRef } from 'react';
import { Platform } from 'react-native';
import { ListCell } from './list-cell';
import { ScreenPlaceContext } from './screen-context.ts';

/** Draws only the rows in sight. For one that loads page by page, use PagedList. */
export function LongList<Item>({ renderItem, ...props }: FlashListProps<Item>): ReactNode {
  const rowsDrawn = useRef(0);
  // In a browser the rows of a covered screen have no height, and the list would go on drawing and loading more to fill itself.
  const isCovered = useContext(ScreenPlaceContext).focused === false && Platform.OS === 'web';
  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...props}
      {...(isCovered && {
        data: props.data?.slice(0, rowsDrawn.current),
        onEndReached: null,
        ListEmptyComponent: null,
      })}
      renderItem={(row) => {
        rowsDrawn.current = Math.max(rowsDrawn.current, row.index + 1);
        return renderItem?.(row) ?? null;
      }}
    />
  );
}
