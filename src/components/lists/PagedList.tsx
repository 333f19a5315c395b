import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Page } from '../../services/http';
import { sizes, spacing, useThemeColors } from '../../themes';
import { ErrorState } from '../feedback/ErrorState';
import { RetryBanner } from '../feedback/RetryBanner';
import { ScrollContent } from '../layout/ScrollContent';
import { Section } from '../layout/Section';
import { PullToRefresh } from './PullToRefresh';

/** The part of an infinite query's result that the list reads. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
  refetch(): PromiseLike<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Consecutive items with the same title are listed under one heading. */
  getSectionTitle?(item: Item): string;
  columnCount?: number;
  /** Scrolls above the items or the empty state. */
  header?: ReactNode;
  skeleton: ReactElement;
  emptyState: ReactNode;
  /** Replaces `query.refetch` when the header has data of its own. */
  onRefresh?(): PromiseLike<unknown>;
}

export function getLoadedItems<Item>(query: PagedQuery<Item>): Item[] {
  return query.currentData?.pages.flatMap(page => page.items) ?? [];
}

/** A list that loads its next page as it scrolls, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  getSectionTitle,
  columnCount,
  header,
  skeleton,
  emptyState,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const errorMessage =
    query.error && !query.isFetching ? getErrorMessage(query.error) : undefined;
  const items = getLoadedItems(query);
  const handleEndReached = useNextPage(query, items.length);

  if (!query.currentData) {
    return errorMessage ? (
      <ErrorState message={errorMessage} onRetry={onRefresh} />
    ) : (
      skeleton
    );
  }

  const refreshControl = <PullToRefresh onRefresh={onRefresh} />;
  const errorBanner = errorMessage && (
    <RetryBanner
      message={errorMessage}
      onRetry={query.isFetchNextPageError ? query.fetchNextPage : onRefresh}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        {errorBanner}
        {header}
        {emptyState}
      </ScrollContent>
    );
  }

  function renderRow(item: Item, index: number): ReactElement {
    const title = getSectionTitle?.(item);
    const startsSection =
      index === 0 || title !== getSectionTitle?.(items[index - 1]);
    return (
      <>
        {title && startsSection ? (
          <View style={styles.heading}>
            <Section title={title} />
          </View>
        ) : null}
        {renderItem(item)}
      </>
    );
  }

  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          {!query.isFetchNextPageError && errorBanner}
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchNextPageError
            ? errorBanner
            : query.hasNextPage && <PageSpinner />}
        </View>
      }
      onEndReachedThreshold={1}
      onEndReached={handleEndReached}
    />
  );
}

/**
 * Returns the handler of the list's end. The request waits for any refetch in
 * progress, during which `fetchNextPage` does nothing.
 */
function useNextPage(
  { hasNextPage, isFetching, error, fetchNextPage }: PagedQuery<unknown>,
  itemCount: number,
): () => void {
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number>();
  const isDue =
    itemCountAtEnd === itemCount && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (isDue) {
      fetchNextPage();
    }
  }, [isDue, fetchNextPage]);
  return () => setItemCountAtEnd(itemCount);
}

function PageSpinner(): ReactElement {
  const { t } = useTranslation('common');
  const color = useThemeColors().textSecondary;
  return <ActivityIndicator aria-label={t('loading')} color={color} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingVertical: spacing.md },
});
