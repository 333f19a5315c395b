import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/buttons/Chip';
import { DateRangeChip } from '../../../components/buttons/DateRangeChip';
import { IconButton } from '../../../components/buttons/IconButton';
import { SettingsButton } from '../../../components/buttons/SettingsButton';
import { SiteChip } from '../../../components/buttons/SiteChip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { getLoadedItems, PagedList } from '../../../components/lists/PagedList';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useToday } from '../../../hooks/useToday';
import {
  useGetReportTotalsQuery,
  type Employee,
  type ReportRow,
} from '../../../redux/api';
import { useListReportPagesInfiniteQuery } from '../../../redux/api/pagedApi';
import { getPresetRange, type DateRange } from '../../../utils/dateRange';
import { EmployeeChip } from './EmployeeChip';
import { ExportButton } from './ExportButton';
import { ReportRowItem } from './ReportRowItem';
import { TotalsCard } from './TotalsCard';

// The total and the rows must come from the same moment, so neither is served stale.
const queryOptions = { refetchOnMountOrArgChange: true };

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'app', 'payPeriods']);
  const navigation = useNavigation();
  const { timeZone, formatLongDate } = useDateFormat();
  const today = useToday();
  const { weekStartDay } = useAccount().org;
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const [siteId, setSiteId] = useState<string>();
  const [employee, setEmployee] = useState<Employee>();
  const range =
    selectedRange ?? getPresetRange('last14Days', today, weekStartDay);
  const filter = { ...range, siteId, employeeId: employee?.id };

  const rowsQuery = useListReportPagesInfiniteQuery(filter, queryOptions);
  const totalsQuery = useGetReportTotalsQuery(filter, queryOptions);
  const hasRows = getLoadedItems(rowsQuery).length > 0;
  useRefetchOnReturn('reports');

  function openDay({ employeeId, name, workDate }: ReportRow): void {
    navigation.navigate('WorkDay', {
      employeeId,
      employeeName: name,
      workDate,
    });
  }

  return (
    <Screen footer={hasRows && <ExportButton file="report" filter={filter} />}>
      <TitleBar
        title={t('app:tabs.Reports')}
        subtitle={t('timeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
        actions={
          <>
            <IconButton
              icon={Wallet}
              label={t('payPeriods:title')}
              onPress={() => navigation.navigate('PayPeriod')}
            />
            <SettingsButton />
          </>
        }
      />
      <ChipRow>
        <DateRangeChip range={range} onChange={setSelectedRange} />
        <SiteChip siteId={siteId} onChange={setSiteId} />
        <EmployeeChip employee={employee} onChange={setEmployee} />
      </ChipRow>
      <PagedList
        // Another filter starts at the top of the list.
        key={JSON.stringify(filter)}
        query={rowsQuery}
        getKey={row => `${row.workDate}/${row.employeeId}`}
        getSectionTitle={row => formatLongDate(row.workDate)}
        renderItem={row => <ReportRowItem row={row} onPress={openDay} />}
        header={
          hasRows && (
            <TotalsCard
              totals={totalsQuery.currentData}
              hasFailed={totalsQuery.isError && !rowsQuery.isError}
              onRetry={totalsQuery.refetch}
            />
          )
        }
        skeleton={<Skeleton cardHeights={[180]} rowCount={4} />}
        emptyState={
          <EmptyState
            icon={CalendarX}
            title={t('empty.title')}
            description={t('empty.description')}
          />
        }
        onRefresh={() =>
          Promise.all([rowsQuery.refetch(), totalsQuery.refetch()])
        }
      />
    </Screen>
  );
}
