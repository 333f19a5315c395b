import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { SearchResultList } from '../../../components/lists/SearchResultList';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import type { LiveEntry, LiveStatus } from '../../../redux/api';
import { sizes, spacing } from '../../../themes';
import { LiveCountsCard } from './LiveCountsCard';
import { LiveNotices } from './LiveNotices';
import { LiveRow } from './LiveRow';
import { SetupChecklist } from './SetupChecklist';
import {
  getShiftState,
  shiftStateIntervalMs,
  type ShiftState,
} from './shiftState';
import { ShiftStateChips } from './ShiftStateChips';

interface LiveListProps {
  sortedEntries: LiveEntry[];
  hasRefreshFailed: boolean;
  onRefresh(): PromiseLike<unknown>;
}

export function LiveList({
  sortedEntries,
  hasRefreshFailed,
  onRefresh,
}: LiveListProps): ReactElement {
  const { t } = useTranslation(['live', 'common', 'shifts']);
  const { sites } = useAccount();
  const [siteId, setSiteId] = useState<string>();
  const [status, setStatus] = useState<LiveStatus>();
  const [shiftState, setShiftState] = useState<ShiftState>();
  const nowMs = useNow(shiftStateIntervalMs);
  const siteEntries = useMemo(
    () =>
      sortedEntries
        .filter(entry => !siteId || entry.siteId === siteId)
        .map(entry => ({ entry, state: getShiftState(entry, nowMs) })),
    [sortedEntries, siteId, nowMs],
  );
  const employeeIds = useMemo(
    () =>
      siteEntries
        .filter(({ entry }) => !status || entry.status === status)
        .filter(({ state }) => !shiftState || state === shiftState)
        .map(({ entry }) => entry.employeeId),
    [siteEntries, status, shiftState],
  );

  return (
    <>
      {sites.length > 1 && (
        <ChipRow>
          {[{ id: undefined, name: t('common:allSites') }, ...sites].map(
            ({ id, name }) => (
              <Chip
                key={id ?? 'all'}
                label={name}
                isSelected={id === siteId}
                onPress={() => setSiteId(id)}
              />
            ),
          )}
        </ChipRow>
      )}
      <SearchResultList
        searchKey={`${siteId} ${status} ${shiftState}`}
        data={employeeIds}
        keyExtractor={employeeId => employeeId}
        renderItem={renderRow}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <LiveCountsCard
              siteId={siteId}
              selectedStatus={status}
              onSelectStatus={setStatus}
            >
              <ShiftStateChips
                states={siteEntries.map(({ state }) => state)}
                selectedState={shiftState}
                onSelect={setShiftState}
              />
            </LiveCountsCard>
            <LiveNotices
              hasRefreshFailed={hasRefreshFailed}
              onRetry={onRefresh}
            />
            <SetupChecklist hasEmployees />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={
              shiftState
                ? t('shifts:live.noMatch')
                : t(`noMatch.${status ?? 'site'}`)
            }
          />
        }
      />
    </>
  );
}

function renderRow({ item }: { item: string }): ReactElement {
  return <LiveRow employeeId={item} />;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
