import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import {
  getLoadedItems,
  PagedList,
} from '../../../../components/lists/PagedList';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useRefetchOnReturn } from '../../../../hooks/useRefetchOnReturn';
import {
  useGetReviewCountQuery,
  useListMarkRequestsQuery,
  type ReviewItem,
} from '../../../../redux/api';
import { useListReviewPagesInfiniteQuery } from '../../../../redux/api/pagedApi';
import { sizes, spacing } from '../../../../themes';
import {
  MarkRequestSection,
  pendingRequestsArg,
} from '../requests/MarkRequestSection';
import { ReviewCard } from './ReviewCard';
import { getItemKey, maxDecisionItemCount } from './reviewItems';
import { SelectionBar } from './SelectionBar';

export function ReviewList(): ReactElement {
  const { t } = useTranslation('corrections');
  const { formatLongDate } = useDateFormat();
  const query = useListReviewPagesInfiniteQuery();
  const countQuery = useGetReviewCountQuery();
  const requestsQuery = useListMarkRequestsQuery(pendingRequestsArg);
  const requests = requestsQuery.data;
  const hasRequests = requests !== undefined && requests.items.length > 0;
  const items = getLoadedItems(query);
  // Undefined while the list is not selecting.
  const [selectedKeys, setSelectedKeys] = useState<string[]>();
  useRefetchOnReturn('review');

  function renderItem(item: ReviewItem): ReactElement {
    const key = getItemKey(item);
    const selection = selectedKeys && {
      isSelected: selectedKeys.includes(key),
      onToggle: () => setSelectedKeys(toggleKey(selectedKeys, key)),
    };
    return <ReviewCard item={item} selection={selection} />;
  }

  const header = items.length > 1 && (
    <View style={styles.header}>
      <Typography color="textSecondary" style={styles.count}>
        {t('review.count', { count: countQuery.data?.count ?? items.length })}
      </Typography>
      {!selectedKeys && (
        <Button
          label={t('review.select')}
          variant="link"
          onPress={() => setSelectedKeys([])}
        />
      )}
    </View>
  );

  return (
    <>
      <PagedList
        query={query}
        getKey={getItemKey}
        getSectionTitle={({ mark }) => formatLongDate(mark.workDate)}
        renderItem={renderItem}
        header={
          <>
            {header}
            {hasRequests && !selectedKeys && (
              <MarkRequestSection page={requests} />
            )}
          </>
        }
        skeleton={<Skeleton cardHeights={[240, 240]} rowCount={0} />}
        emptyState={
          !hasRequests && (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('review.empty.title')}
              description={t('review.empty.description')}
            />
          )
        }
        onRefresh={() =>
          Promise.all([
            query.refetch(),
            countQuery.refetch(),
            requestsQuery.refetch(),
          ])
        }
      />
      {selectedKeys && (
        <SelectionBar
          items={items.filter(item => selectedKeys.includes(getItemKey(item)))}
          onSelectAll={() =>
            setSelectedKeys(
              items.slice(0, maxDecisionItemCount).map(getItemKey),
            )
          }
          onFinish={() => setSelectedKeys(undefined)}
        />
      )}
    </>
  );
}

function toggleKey(keys: string[], key: string): string[] {
  return keys.includes(key)
    ? keys.filter(otherKey => otherKey !== key)
    : [...keys, key];
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    // Aligns the link's label with the edge of the cards.
    marginRight: -spacing.lg,
    marginBottom: -spacing.md,
  },
  count: { flex: 1 },
});
