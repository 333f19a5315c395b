import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** The query and filters. The list returns to its top when this changes. */
  searchKey: string;
}

const noScrollAnchoring = { disabled: true };

/** A FlashList below a search field or filter chips. */
export function SearchResultList<Item>({
  searchKey,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={noScrollAnchoring}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
