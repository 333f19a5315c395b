import Eraser from 'lucide-react-native/icons/eraser';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/PlatformContext';
import { useGetRollCallQuery } from '../../../redux/api';
import { checksCleared } from '../../../redux/slices/checklistSlice';
import { RollCallList } from './RollCallList';
import { useChecklist } from './useChecklist';
import { backgroundPollingIntervalMs } from './useRollCallSync';

const refreshIntervalMs = 30_000;
/** A list that has missed a background refresh is flagged before a slow request can fail. */
const staleAgeMs = backgroundPollingIntervalMs + refreshIntervalMs;

export function RollCallScreen({
  navigation,
}: ScreenProps<'RollCall'>): ReactElement {
  const { t } = useTranslation('rollCall');
  const dispatch = useAppDispatch();
  const { share } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const { formatDateTime, formatRelativeTime } = useDateFormat();
  const { error, refetch } = useGetRollCallQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: refreshIntervalMs,
  });
  const nowMs = useNow(refreshIntervalMs);
  const checklist = useChecklist(nowMs);
  const [isClearing, setIsClearing] = useState(false);
  const { loadedAtMs, entries, checkTimes } = checklist;

  function clearChecks(): void {
    dispatch(checksCleared());
    setIsClearing(false);
  }

  function renderContent(): ReactElement {
    if (loadedAtMs === undefined) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={[114]} />
      );
    }
    const isStale = error !== undefined || nowMs - loadedAtMs > staleAgeMs;
    const age = formatRelativeTime(loadedAtMs, Math.max(nowMs, loadedAtMs));
    return (
      <RollCallList
        checklist={checklist}
        notice={
          isStale && <Banner tone="warning" message={t('stale', { age })} />
        }
        onRefresh={refetch}
      />
    );
  }

  return (
    <Screen
      footer={
        entries.length > 0 && (
          <Button
            label={t('share')}
            icon={Share}
            onPress={() => share.shareText(checklist.formatReport())}
          />
        )
      }
    >
      <TitleBar
        title={t('title')}
        subtitle={
          loadedAtMs
            ? t('asOf', { time: formatDateTime(loadedAtMs) })
            : undefined
        }
        onBack={navigation.goBack}
        actions={
          Object.keys(checkTimes).length > 0 && (
            <IconButton
              icon={Eraser}
              label={t('clear.action')}
              onPress={() => setIsClearing(true)}
            />
          )
        }
      />
      {renderContent()}
      {isClearing && (
        <ConfirmSheet
          title={t('clear.title')}
          description={t('clear.description')}
          confirmLabel={t('clear.confirm')}
          isDestructive
          onConfirm={clearChecks}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}
