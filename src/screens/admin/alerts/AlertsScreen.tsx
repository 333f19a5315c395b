import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useRealtimeStatus } from '../../../hooks/useRealtimeEvent';
import type { ScreenProps } from '../../../navigation/types';
import { useListAlertsQuery, type Alert } from '../../../redux/api';
import { sizes, spacing } from '../../../themes';
import { AlertRow } from './AlertRow';
import { AlertSubjectsSheet } from './AlertSubjectsSheet';
import { useNewAlertIds } from './useNewAlertIds';
import { useOpenAlert } from './useOpenAlert';

export function AlertsScreen({
  navigation,
}: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const getErrorMessage = useErrorMessage();
  const isReconnecting = useRealtimeStatus() === 'reconnecting';
  const openAlert = useOpenAlert();
  const { data, error, isFetching, refetch } = useListAlertsQuery({});
  const newIds = useNewAlertIds(data?.items);
  const [expandedAlert, setExpandedAlert] = useState<Alert>();

  function handlePress(alert: Alert): void {
    // Enrollments are all decided on one screen.
    if (alert.subjectCount > 1 && alert.kind !== 'enrollment_waiting') {
      setExpandedAlert(alert);
    } else {
      openAlert(alert, alert.subjects.at(0));
    }
  }

  function renderContent(): ReactElement {
    if (!data) {
      return error && !isFetching ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton />
      );
    }
    if (data.items.length === 0) {
      return (
        <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            description={t('empty.description')}
          />
        </ScrollContent>
      );
    }
    return (
      <FlashList
        data={data.items}
        extraData={newIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            isNew={newIds.has(item.id)}
            onPress={() => handlePress(item)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
      />
    );
  }

  return (
    <Screen>
      <TitleBar
        title={t('title')}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={SlidersHorizontal}
            label={t('settings.title')}
            onPress={() => navigation.navigate('AlertSettings')}
          />
        }
      />
      {data && (error || isReconnecting) && (
        <View style={styles.banner}>
          <RetryBanner message={t('outOfDate')} onRetry={refetch} />
        </View>
      )}
      {renderContent()}
      {expandedAlert && (
        <AlertSubjectsSheet
          alert={expandedAlert}
          onSelect={subject => openAlert(expandedAlert, subject)}
          onClose={() => setExpandedAlert(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
