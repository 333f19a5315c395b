import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/feedback/Badge';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { PagedList } from '../../../components/lists/PagedList';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ScreenProps } from '../../../navigation/types';
import type { PeriodLock } from '../../../redux/api';
import { useListLockPagesInfiniteQuery } from '../../../redux/api/pagedApi';
import { spacing } from '../../../themes';
import { UnlockSheet } from './UnlockSheet';

export function LockHistoryScreen({
  navigation,
}: ScreenProps<'LockHistory'>): ReactElement {
  const { t } = useTranslation('payPeriods');
  const query = useListLockPagesInfiniteQuery();
  const [lockToEnd, setLockToEnd] = useState<PeriodLock>();

  return (
    <Screen>
      <TitleBar title={t('history.title')} onBack={navigation.goBack} />
      <PagedList
        query={query}
        getKey={lock => lock.id}
        renderItem={lock => (
          <LockRecord lock={lock} onUnlock={() => setLockToEnd(lock)} />
        )}
        skeleton={<Skeleton cardHeights={[110, 110]} rowCount={0} />}
        emptyState={
          <EmptyState
            icon={Lock}
            title={t('history.empty')}
            description={t('history.emptyDescription')}
          />
        }
      />
      {lockToEnd && (
        <UnlockSheet lock={lockToEnd} onClose={() => setLockToEnd(undefined)} />
      )}
    </Screen>
  );
}

interface LockRecordProps {
  lock: PeriodLock;
  onUnlock(): void;
}

function LockRecord({ lock, onUnlock }: LockRecordProps): ReactElement {
  const { t } = useTranslation('payPeriods');
  const { toMoment, formatDateRange, formatDateTime } = useDateFormat();
  const { from, to, lockedAt, unlockedAt } = lock;
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Typography variant="bodyStrong" style={styles.range}>
          {`${formatDateRange(from, to)} ${toMoment(to).year()}`}
        </Typography>
        {unlockedAt ? (
          <Badge icon={LockOpen} label={t('history.unlocked')} />
        ) : (
          <Badge icon={Lock} tone="success" label={t('history.locked')} />
        )}
      </View>
      <Typography variant="caption" color="textSecondary">
        {t('history.lockedBy', {
          email: lock.lockedByEmail,
          time: formatDateTime(lockedAt),
        })}
      </Typography>
      {unlockedAt ? (
        <>
          <Typography variant="caption" color="textSecondary">
            {t('history.unlockedBy', {
              email: lock.unlockedByEmail,
              time: formatDateTime(unlockedAt),
            })}
          </Typography>
          <Typography>
            {t('history.reason', { reason: lock.unlockReason })}
          </Typography>
        </>
      ) : (
        <Button
          label={t('unlock.action')}
          variant="secondary"
          isCompact
          onPress={onUnlock}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  range: { flexGrow: 1, flexShrink: 1 },
});
