import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/images/Icon';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useToday } from '../../../hooks/useToday';
import type { PayPeriodTotals, PeriodLock } from '../../../redux/api';
import { sizes } from '../../../themes';
import type { DateRange } from '../../../utils/dateRange';
import { LockSheet } from './LockSheet';
import { UnlockSheet } from './UnlockSheet';

interface LockCardProps {
  range: DateRange;
  totals: PayPeriodTotals;
}

/** The locks on a range, or the offer to lock it. */
export function LockCard({
  range,
  totals: { locks, locked },
}: LockCardProps): ReactElement {
  const { t } = useTranslation('payPeriods');
  const { formatDateRange, formatDateTime } = useDateFormat();
  const hasEnded = range.to < useToday();
  const [isLocking, setIsLocking] = useState(false);
  const [lockToEnd, setLockToEnd] = useState<PeriodLock>();

  return (
    <Card isList>
      {locks.map(lock => (
        <ListRow
          key={lock.id}
          title={t('lock.lockedRange', {
            range: formatDateRange(lock.from, lock.to),
          })}
          subtitle={t('lock.since', { time: formatDateTime(lock.lockedAt) })}
          leading={<Icon icon={Lock} color="success" />}
          status={
            <Button
              label={t('unlock.action')}
              variant="link"
              style={styles.link}
              onPress={() => setLockToEnd(lock)}
            />
          }
        />
      ))}
      {locks.length > 0 && !locked && (
        <ListRow
          title={t('lock.partlyOpen')}
          subtitle={t('lock.partlyOpenHint')}
          icon={LockOpen}
        />
      )}
      {locks.length === 0 && (
        <ListRow
          title={t('lock.open')}
          subtitle={t(hasEnded ? 'lock.openHint' : 'lock.notEndedHint')}
          icon={LockOpen}
          status={
            hasEnded && (
              <Button
                label={t('lock.action')}
                variant="link"
                style={styles.link}
                onPress={() => setIsLocking(true)}
              />
            )
          }
        />
      )}
      {isLocking && (
        <LockSheet range={range} onClose={() => setIsLocking(false)} />
      )}
      {lockToEnd && (
        <UnlockSheet lock={lockToEnd} onClose={() => setLockToEnd(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
});
