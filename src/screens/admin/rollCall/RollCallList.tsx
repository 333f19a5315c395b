import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/buttons/Chip';
import { SiteChip } from '../../../components/buttons/SiteChip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { SearchResultList } from '../../../components/lists/SearchResultList';
import { useAccount } from '../../../hooks/useAccount';
import { useAppDispatch } from '../../../hooks/useStore';
import { siteSelected } from '../../../redux/slices/checklistSlice';
import { sizes, spacing } from '../../../themes';
import { RollCallRow } from './RollCallRow';
import { RollCallSummary, type CheckState } from './RollCallSummary';
import type { Checklist } from './useChecklist';

interface RollCallListProps {
  checklist: Checklist;
  notice: ReactNode;
  onRefresh(): PromiseLike<unknown>;
}

export function RollCallList({
  checklist,
  notice,
  onRefresh,
}: RollCallListProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const dispatch = useAppDispatch();
  const { sites } = useAccount();
  const [checkState, setCheckState] = useState<CheckState>();
  const { siteId, entries, missing, safe, checkTimes } = checklist;

  function renderEmptyState(): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={Users}
          title={t('empty.title')}
          description={t('empty.description')}
        />
      );
    }
    return checkState === 'missing' ? (
      <EmptyState icon={CircleCheck} tone="success" title={t('allSafe')} />
    ) : (
      <EmptyState icon={Users} title={t('noneSafe')} />
    );
  }

  return (
    <>
      {sites.length > 1 && (
        <ChipRow>
          <SiteChip
            siteId={siteId}
            onChange={id => dispatch(siteSelected(id))}
          />
        </ChipRow>
      )}
      <SearchResultList
        searchKey={`${siteId} ${checkState}`}
        data={checkState ? checklist[checkState] : entries}
        keyExtractor={entry => entry.employeeId}
        renderItem={({ item }) => (
          <RollCallRow
            entry={item}
            siteName={checklist.getSiteName(item)}
            checkedAtMs={checkTimes[item.employeeId]}
          />
        )}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            {entries.length > 0 && (
              <RollCallSummary
                counts={{ missing: missing.length, safe: safe.length }}
                selectedState={checkState}
                onSelectState={setCheckState}
              />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
});
