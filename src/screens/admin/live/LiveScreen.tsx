import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { SettingsButton } from '../../../components/buttons/SettingsButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { AlertsButton } from '../alerts/AlertsButton';
import { RollCallButton } from '../rollCall/RollCallButton';
import { OrgDeletionBanner } from '../privacy/OrgDeletionBanner';
import { LiveList } from './LiveList';
import { SetupChecklist } from './SetupChecklist';
import { useLiveBoard } from './useLiveBoard';

export function LiveScreen(): ReactElement {
  const { t } = useTranslation(['app', 'employees']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { formatLongDate } = useDateFormat();
  const { date, sortedEntries, error, refetch } = useLiveBoard();

  function renderContent(): ReactElement {
    if (!sortedEntries) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={[114]} />
      );
    }
    if (sortedEntries.length === 0) {
      return (
        <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
          <EmptyState icon={Users} title={t('employees:empty.title')}>
            <Button
              label={t('employees:import')}
              icon={FileUp}
              onPress={() => navigation.navigate('ImportEmployees')}
            />
            <Button
              label={t('employees:add')}
              icon={UserPlus}
              variant="secondary"
              onPress={() => navigation.navigate('EmployeeForm')}
            />
          </EmptyState>
          <SetupChecklist hasEmployees={false} />
        </ScrollContent>
      );
    }
    return (
      <LiveList
        sortedEntries={sortedEntries}
        hasRefreshFailed={error !== undefined}
        onRefresh={refetch}
      />
    );
  }

  return (
    <Screen>
      <TitleBar
        title={t('tabs.Live')}
        subtitle={formatLongDate(date)}
        actions={
          <>
            <RollCallButton />
            <AlertsButton />
            <SettingsButton />
          </>
        }
      />
      <OrgDeletionBanner />
      {renderContent()}
    </Screen>
  );
}
