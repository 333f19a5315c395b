import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { SettingsButton } from '../../../components/buttons/SettingsButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { useToast } from '../../../components/feedback/Toast';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useRealtimeStatus } from '../../../hooks/useRealtimeEvent';
import type { AdminTabParamList } from '../../../navigation/types';
import { useListDevicesQuery, type Device } from '../../../redux/api';
import { sizes, spacing } from '../../../themes';
import { DeviceCard } from './DeviceCard';
import { DeviceSheet } from './DeviceSheet';
import { sortDevices } from './deviceState';
import { PairStationSheet } from './PairStationSheet';

const clockIntervalMs = 15_000;
const skeletonCardHeights = [76, 76, 76];

type TabProps = BottomTabScreenProps<AdminTabParamList, 'Devices'>;

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const nowMs = useNow(clockIntervalMs);
  const isReconnecting = useRealtimeStatus() === 'reconnecting';
  const { data, error, refetch } = useListDevicesQuery({});
  const devices = useMemo(() => data && sortDevices(data.items), [data]);
  const [isPairing, setIsPairing] = useState(false);
  const navigation = useNavigation<TabProps['navigation']>();
  const openDeviceId = useRoute<TabProps['route']>().params?.deviceId;
  const setOpenDeviceId = (deviceId: string | undefined): void =>
    navigation.setParams({ deviceId });

  const openDevice = devices?.find(({ id }) => id === openDeviceId);
  const pairedCount = devices?.filter(
    ({ status }) => status !== 'revoked',
  ).length;

  function handlePaired(device: Device): void {
    setIsPairing(false);
    if (device.status === 'pairing') {
      setOpenDeviceId(device.id);
    } else {
      showToast(t('pair.paired', { name: device.name }));
    }
  }

  const pairButton = (
    <Button
      label={t('pair.title')}
      icon={Plus}
      onPress={() => setIsPairing(true)}
    />
  );

  function renderContent(): ReactElement {
    if (!devices) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={skeletonCardHeights} rowCount={0} />
      );
    }
    if (devices.length === 0) {
      return (
        <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
          <EmptyState
            icon={Smartphone}
            title={t('empty.title')}
            description={t('empty.description')}
          >
            {pairButton}
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <FlashList
        data={devices}
        extraData={nowMs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DeviceCard
            device={item}
            nowMs={nowMs}
            onPress={() => setOpenDeviceId(item.id)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
      />
    );
  }

  return (
    <Screen footer={devices?.length ? pairButton : undefined}>
      <TitleBar
        title={t('title')}
        subtitle={
          pairedCount ? t('stationCount', { count: pairedCount }) : undefined
        }
        actions={<SettingsButton />}
      />
      {devices && (error || isReconnecting) && (
        <View style={styles.banner}>
          <RetryBanner message={t('outOfDate')} onRetry={refetch} />
        </View>
      )}
      {renderContent()}
      {isPairing && (
        <PairStationSheet
          onPaired={handlePaired}
          onClose={() => setIsPairing(false)}
        />
      )}
      {openDevice && (
        <DeviceSheet
          device={openDevice}
          nowMs={nowMs}
          onClose={() => setOpenDeviceId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  list: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs },
});
