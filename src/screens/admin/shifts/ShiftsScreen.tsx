import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import { useListShiftsQuery } from '../../../redux/api';
import { ShiftCard } from './ShiftCard';

export function ShiftsScreen({
  navigation,
}: ScreenProps<'Shifts'>): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useListShiftsQuery();

  function renderContent(): ReactElement {
    if (!data) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={[150, 150]} rowCount={0} />
      );
    }
    return (
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
        {error && (
          <Banner
            tone="warning"
            message={getErrorMessage(error)}
            actionLabel={t('common:tryAgain')}
            onPress={refetch}
          />
        )}
        {data.items.length === 0 && (
          <EmptyState
            icon={CalendarClock}
            title={t('empty.title')}
            description={t('empty.description')}
          />
        )}
        {data.items.map(shift => (
          <ShiftCard key={shift.id} shift={shift} />
        ))}
        {data.items.some(shift => shift.employeeCount > 0) && (
          <Button
            label={t('assign.clearTitle')}
            variant="link"
            onPress={() => navigation.navigate('AssignShift')}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      footer={
        data && (
          <Button
            label={t('form.addTitle')}
            icon={Plus}
            onPress={() => navigation.navigate('ShiftForm')}
          />
        )
      }
    >
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
