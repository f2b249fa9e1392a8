import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { ErrorState } from '../states/error-state.tsx';
import { QueryFallback, type QueryLike } from '../states/query-view.tsx';
import { SkeletonRows } from '../states/skeleton.tsx';
import { LongList } from './long-list.tsx';
import { Divider } from './stack.tsx';

/** The part of a TanStack infinite query that the list reads. */
interface PagedQuery<Page> extends QueryLike<{ pages: Page[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Page, Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  query: PagedQuery<Page>;
  itemsOf: (page: Page) => readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** The heading when the first page cannot be loaded. */
  errorTitle?: string;
}

/** A long list that loads its next page near the end, with its loading, error, offline and empty states. */
export function PagedList<Page, Item>(props: PagedListProps<Page, Item>): ReactNode {
  const { query, itemsOf, keyOf, renderItem, empty, errorTitle, ...rest } = props;
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(itemsOf) ?? [], [pages, itemsOf]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return (
    <LongList
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      onEndReachedThreshold={1}
      // Otherwise a row added at the top arrives out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={pages ? empty : <QueryFallback query={query} errorTitle={errorTitle} />}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <SkeletonRows count={2} />}
          {query.isFetchNextPageError && <ErrorState error={query.error} onRetry={() => query.fetchNextPage()} />}
        </>
      }
      {...rest}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={loadMore}
    />
  );
}
