import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useObservableValue } from '../../hooks/useObservableValue';
import type { MarkQueue } from '../../services/marks/mark-queue';
import { sizes, toneColors } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Badge } from '../feedback/Badge';
import { Icon } from '../images/Icon';
import { UnsentMarksSheet } from './UnsentMarksSheet';

interface SyncIndicatorProps {
  queue: MarkQueue;
  /** A station, which has no account, passes its organisation's zone. */
  timeZone?: string;
  /** For a header: shows a count in place of the badge's text, and an icon when all is sent. */
  isCompact?: boolean;
  onOpen?(): void;
}

/** A badge that opens the unsent marks. Unless compact, it is hidden while all is sent. */
export function SyncIndicator({
  queue,
  timeZone,
  isCompact = false,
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
    return isCompact
      ? { label: t('sync.synced'), icon: CloudCheck }
      : undefined;
  }
  const badge = getBadge();
  const unsentCount = queuedCount + setAsideCount;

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
          {isCompact && unsentCount === 0 && badge.icon ? (
            <Icon
              icon={badge.icon}
              size={22}
              color={toneColors[badge.tone ?? 'neutral'].text}
            />
          ) : (
            <Badge
              {...badge}
              label={isCompact ? String(unsentCount) : badge.label}
            />
          )}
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
  target: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
