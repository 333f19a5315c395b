import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ChipRow } from '../../../components/buttons/Chip';
import { SiteChip } from '../../../components/buttons/SiteChip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Avatar } from '../../../components/images/Avatar';
import { IconCircle } from '../../../components/images/IconCircle';
import { SearchField } from '../../../components/inputs/SearchField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ChoiceRow } from '../../../components/lists/ChoiceRow';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { SearchResultList } from '../../../components/lists/SearchResultList';
import { useAccount } from '../../../hooks/useAccount';
import { useEmployeeSearch } from '../../../hooks/useEmployeeSearch';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import {
  useListEmployeesQuery,
  useListShiftAssignmentsQuery,
  type Employee,
  type ShiftAssignment,
} from '../../../redux/api';
import { sizes, spacing } from '../../../themes';
import { joinDetails } from '../../../utils/joinDetails';
import { useOpenTab } from '../useOpenTab';
import { useScheduleText } from './useScheduleText';

interface EmployeeChecklistProps {
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
}

function groupByEmployee(
  assignments: ShiftAssignment[] = [],
): Map<string, ShiftAssignment[]> {
  const groups = new Map<string, ShiftAssignment[]>();
  for (const assignment of assignments) {
    const { employeeId } = assignment;
    groups.set(employeeId, [...(groups.get(employeeId) ?? []), assignment]);
  }
  return groups;
}

/** The active employees with their shifts, to select by hand, by site or by search. */
export function EmployeeChecklist({
  selectedIds,
  onChange,
}: EmployeeChecklistProps): ReactElement {
  const { t } = useTranslation(['shifts', 'employees']);
  const getErrorMessage = useErrorMessage();
  const describeSchedule = useScheduleText();
  const openTab = useOpenTab();
  const { sites } = useAccount();
  const [query, setQuery] = useState('');
  const [siteId, setSiteId] = useState<string>();
  const employeesQuery = useListEmployeesQuery({});
  const assignmentsQuery = useListShiftAssignmentsQuery({});
  const assignments = assignmentsQuery.data?.items;
  const assignmentsByEmployee = useMemo(
    () => groupByEmployee(assignments),
    [assignments],
  );
  const matches = useEmployeeSearch(employeesQuery.data?.items, query).filter(
    employee =>
      employee.status === 'active' && (!siteId || employee.siteId === siteId),
  );

  const refetchAll = (): Promise<unknown> =>
    Promise.all([employeesQuery.refetch(), assignmentsQuery.refetch()]);

  if (!employeesQuery.data || !assignments) {
    const error = employeesQuery.error ?? assignmentsQuery.error;
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetchAll} />
    ) : (
      <Skeleton />
    );
  }

  if (!employeesQuery.data.items.some(({ status }) => status === 'active')) {
    return (
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refetchAll} />}>
        <EmptyState
          icon={Users}
          title={t('assign.emptyTitle')}
          description={t('assign.emptyDescription')}
        >
          <Button
            label={t('assign.emptyAction')}
            variant="secondary"
            onPress={() => openTab({ screen: 'Employees' })}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  const areSelected = (employees: Employee[]): boolean =>
    employees.every(({ id }) => selectedIds.has(id));

  function toggleSelection(employees: Employee[]): void {
    const ids = new Set(employees.map(({ id }) => id));
    onChange(
      new Set(
        areSelected(employees)
          ? [...selectedIds].filter(id => !ids.has(id))
          : [...selectedIds, ...ids],
      ),
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={t('employees:search')}
          onChangeText={setQuery}
        />
      </View>
      {sites.length > 1 && (
        <ChipRow>
          <SiteChip siteId={siteId} onChange={setSiteId} />
        </ChipRow>
      )}
      <SearchResultList
        searchKey={`${siteId} ${query}`}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            title={item.name}
            subtitle={joinDetails(
              item.code,
              describeSchedule(assignmentsByEmployee.get(item.id) ?? []),
            )}
            leading={<Avatar name={item.name} />}
            isSelected={areSelected([item])}
            onPress={() => toggleSelection([item])}
          />
        )}
        refreshControl={<PullToRefresh onRefresh={refetchAll} />}
        ListHeaderComponent={
          matches.length > 1 ? (
            <ChoiceRow
              role="checkbox"
              title={t('assign.selectAll', { employeeCount: matches.length })}
              leading={<IconCircle icon={Users} />}
              isSelected={areSelected(matches)}
              onPress={() => toggleSelection(matches)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('employees:noMatch.title')}
            description={t('employees:noMatch.description')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
