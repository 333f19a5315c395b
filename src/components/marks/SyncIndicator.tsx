import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useObservableValue } from '../../hooks/useObservableValue';
import type { MarkQueue } from '../../services/marks/mark-queue';
import { sizes } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Badge } from '../feedback/Badge';
import { UnsentMarksSheet } from './UnsentMarksSheet';

interface SyncIndicatorProps {
  queue: MarkQueue;
  /** A station, which has no account, passes its organisation's zone. */
  timeZone?: string;
  onOpen?(): void;
}

/** A badge that opens the unsent marks. Hidden while online with an empty queue. */
export function SyncIndicator({
  queue,
  timeZone,
  onOpen,
}: SyncIndicatorProps): ReactElement {
  const { t } = useTranslation('marking');
  const [isOpen, setIsOpen] = useState(false);
  const { isOffline, queuedCount, setAsideCount } = useObservableValue(
    queue.status,
  );

  function getBadge(): ComponentProps<typeof Badge> | undefined {
    if (isOffline) {
      const label =
        queuedCount > 0
          ? t('sync.offlineQueued', { count: queuedCount })
          : t('sync.offline');
      return { label, tone: 'warning', icon: CloudOff };
    }
    if (queuedCount > 0) {
      const label = t('sync.sending', { count: queuedCount });
      return { label, icon: CloudUpload };
    }
    if (setAsideCount > 0) {
      const label = t('sync.setAside', { count: setAsideCount });
      return { label, tone: 'danger', icon: TriangleAlert };
    }
    return undefined;
  }
  const badge = getBadge();

  return (
    <>
      {badge && (
        <Touchable
          aria-label={badge.label}
          accessibilityHint={t('sync.openHint')}
          android_ripple={null}
          style={styles.target}
          onPress={() => {
            setIsOpen(true);
            onOpen?.();
          }}
        >
          <Badge {...badge} />
        </Touchable>
      )}
      {isOpen && (
        <UnsentMarksSheet
          queue={queue}
          timeZone={timeZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
