import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ChipRow } from '../../../components/buttons/Chip';
import { FilterChip } from '../../../components/buttons/FilterChip';
import { SiteChip } from '../../../components/buttons/SiteChip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { SearchField } from '../../../components/inputs/SearchField';
import { EmployeeRow } from '../../../components/lists/EmployeeRow';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { SearchResultList } from '../../../components/lists/SearchResultList';
import { useAccount } from '../../../hooks/useAccount';
import { useEmployeeSearch } from '../../../hooks/useEmployeeSearch';
import type { Employee, EmployeeStatus } from '../../../redux/api';
import { sizes, spacing } from '../../../themes';

const statuses: EmployeeStatus[] = [
  'active',
  'inactive',
  'pending',
  'rejected',
];

interface EmployeeDirectoryProps {
  employees: Employee[];
  /** Why the list could not be brought up to date. */
  refreshError: string | undefined;
  onRefresh(): PromiseLike<unknown>;
}

/** The searchable, filterable list of an organisation that has employees. */
export function EmployeeDirectory({
  employees,
  refreshError,
  onRefresh,
}: EmployeeDirectoryProps): ReactElement {
  const { t } = useTranslation('employees');
  const navigation = useNavigation();
  const { sites } = useAccount();
  const [query, setQuery] = useState('');
  const [siteId, setSiteId] = useState<string>();
  const [status, setStatus] = useState<EmployeeStatus>();
  const matches = useEmployeeSearch(employees, query);
  const visibleEmployees = useMemo(
    () =>
      matches.filter(
        employee =>
          (!siteId || employee.siteId === siteId) &&
          (!status || employee.status === status),
      ),
    [matches, siteId, status],
  );
  const openDetail = useCallback(
    ({ id }: Employee) =>
      navigation.navigate('EmployeeDetail', { employeeId: id }),
    [navigation],
  );

  function clearFilters(): void {
    setQuery('');
    setSiteId(undefined);
    setStatus(undefined);
  }

  return (
    <>
      <View style={styles.header}>
        {refreshError && (
          <RetryBanner message={refreshError} onRetry={onRefresh} />
        )}
        <SearchField
          value={query}
          placeholder={t('search')}
          onChangeText={setQuery}
        />
      </View>
      <ChipRow>
        {sites.length > 1 && <SiteChip siteId={siteId} onChange={setSiteId} />}
        <FilterChip
          title={t('statusFilter.title')}
          allLabel={t('statusFilter.all')}
          options={statuses.map(value => ({
            value,
            label: t(`status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </ChipRow>
      <SearchResultList
        searchKey={`${query}|${siteId}|${status}`}
        data={visibleEmployees}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EmployeeRow employee={item} onPress={openDetail} />
        )}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('noMatch.title')}
            description={t('noMatch.description')}
          >
            <Button
              label={t('noMatch.clear')}
              variant="secondary"
              onPress={clearFilters}
            />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
  },
});
