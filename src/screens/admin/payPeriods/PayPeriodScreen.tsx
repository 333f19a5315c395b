import CalendarX from 'lucide-react-native/icons/calendar-x';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { DateRangeChip } from '../../../components/buttons/DateRangeChip';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { getLoadedItems, PagedList } from '../../../components/lists/PagedList';
import { useAccount } from '../../../hooks/useAccount';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/types';
import { useGetPayPeriodTotalsQuery } from '../../../redux/api';
import { useListPayPeriodPagesInfiniteQuery } from '../../../redux/api/pagedApi';
import { getPresetRange, type DateRange } from '../../../utils/dateRange';
import { ExportButton } from '../reports/ExportButton';
import { LockCard } from './LockCard';
import { OvertimeSheet, useOvertimeSummary } from './OvertimeSheet';
import { PayPeriodRowItem } from './PayPeriodRowItem';
import { PayPeriodTotalsCard } from './PayPeriodTotalsCard';

// The total and the rows must come from the same moment, so neither is served stale.
const queryOptions = { refetchOnMountOrArgChange: true };

export function PayPeriodScreen({
  navigation,
}: ScreenProps<'PayPeriod'>): ReactElement {
  const { t } = useTranslation(['payPeriods', 'reports']);
  const today = useToday();
  const { weekStartDay } = useAccount().org;
  const overtimeSummary = useOvertimeSummary();
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const [isOvertimeOpen, setIsOvertimeOpen] = useState(false);
  const range =
    selectedRange ?? getPresetRange('lastWeek', today, weekStartDay);

  const rowsQuery = useListPayPeriodPagesInfiniteQuery(range, queryOptions);
  const totalsQuery = useGetPayPeriodTotalsQuery(range, queryOptions);
  const totals = totalsQuery.currentData;
  const hasRows = getLoadedItems(rowsQuery).length > 0;
  useRefetchOnReturn('payPeriods');

  return (
    <Screen
      footer={
        hasRows && (
          <ExportButton
            file="payPeriod"
            filter={range}
            isLocked={totals?.locked}
          />
        )
      }
    >
      <TitleBar
        title={t('title')}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={History}
            label={t('history.title')}
            onPress={() => navigation.navigate('LockHistory')}
          />
        }
      />
      <ChipRow>
        <DateRangeChip range={range} onChange={setSelectedRange} />
        <Chip
          hasMenu
          label={overtimeSummary}
          onPress={() => setIsOvertimeOpen(true)}
        />
      </ChipRow>
      <PagedList
        query={rowsQuery}
        getKey={row => row.employeeId}
        getSectionTitle={() => t('byEmployee')}
        renderItem={row => <PayPeriodRowItem row={row} />}
        header={
          <>
            {totalsQuery.isError && !rowsQuery.isError && (
              <RetryBanner
                message={t('reports:totalFailed')}
                onRetry={totalsQuery.refetch}
              />
            )}
            {totals && hasRows && <PayPeriodTotalsCard totals={totals} />}
            {totals && (hasRows || totals.locks.length > 0) && (
              <LockCard range={range} totals={totals} />
            )}
          </>
        }
        skeleton={<Skeleton cardHeights={[150, 64]} rowCount={4} />}
        emptyState={
          <EmptyState
            icon={CalendarX}
            title={t('reports:empty.title')}
            description={t('emptyDescription')}
          />
        }
        onRefresh={() =>
          Promise.all([rowsQuery.refetch(), totalsQuery.refetch()])
        }
      />
      {isOvertimeOpen && (
        <OvertimeSheet onClose={() => setIsOvertimeOpen(false)} />
      )}
    </Screen>
  );
}
