import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { SettingsButton } from '../../../components/buttons/SettingsButton';
import { TopTabs } from '../../../components/buttons/TopTabs';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { AdminTabParamList } from '../../../navigation/types';
import {
  useListEmployeesQuery,
  useListEnrollmentsQuery,
} from '../../../redux/api';
import { EmployeeDirectory } from './EmployeeDirectory';
import { EnrollmentList } from './enrollments/EnrollmentList';

export type EmployeesView = 'directory' | 'pending';

type TabProps = BottomTabScreenProps<AdminTabParamList, 'Employees'>;

export function EmployeesScreen(): ReactElement {
  const { t } = useTranslation(['employees', 'enrollment']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useListEmployeesQuery({});
  const pendingCount = useListEnrollmentsQuery({}).data?.items.length;
  const tabNavigation = useNavigation<TabProps['navigation']>();
  const tab = useRoute<TabProps['route']>().params?.view ?? 'directory';
  const employees = data?.items ?? [];
  const activeCount = employees.filter(
    ({ status }) => status === 'active',
  ).length;
  const openImport = (): void => navigation.navigate('ImportEmployees');
  const openForm = (): void => navigation.navigate('EmployeeForm');

  function renderBody(): ReactElement {
    if (!data) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={[52]} />
      );
    }
    if (employees.length === 0) {
      return (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon={Users}
            title={t('empty.title')}
            description={t('empty.description')}
          >
            <Button label={t('import')} icon={FileUp} onPress={openImport} />
            <Button
              label={t('add')}
              icon={UserPlus}
              variant="secondary"
              onPress={openForm}
            />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <EmployeeDirectory
        employees={employees}
        refreshError={error && getErrorMessage(error)}
        onRefresh={refetch}
      />
    );
  }

  return (
    <Screen>
      <TitleBar
        title={t('title')}
        subtitle={
          employees.length > 0
            ? t('activeCount', { count: activeCount })
            : undefined
        }
        actions={
          <>
            {employees.length > 0 && (
              <>
                <IconButton
                  icon={FileUp}
                  label={t('import')}
                  onPress={openImport}
                />
                <IconButton
                  icon={UserPlus}
                  label={t('add')}
                  color="success"
                  onPress={openForm}
                />
              </>
            )}
            <SettingsButton />
          </>
        }
      />
      <TopTabs<EmployeesView>
        tabs={[
          { value: 'directory', label: t('enrollment:approval.directoryTab') },
          {
            value: 'pending',
            label: t('enrollment:approval.pendingTab'),
            count: pendingCount,
          },
        ]}
        selectedValue={tab}
        onSelect={view => tabNavigation.setParams({ view })}
      />
      {tab === 'pending' ? <EnrollmentList /> : renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
