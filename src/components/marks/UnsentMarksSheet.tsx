import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useObservableValue } from '../../hooks/useObservableValue';
import { usePlatform } from '../../platform/PlatformContext';
import type { MarkQueue } from '../../services/marks/mark-queue';
import type { QueuedMark } from '../../services/marks/queue-store';
import { Button } from '../buttons/Button';
import { Badge } from '../feedback/Badge';
import { Banner } from '../feedback/Banner';
import { Card } from '../layout/Card';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../sheets/Sheet';
import { Typography } from '../text/Typography';

const maxListedMarkCount = 20;

interface UnsentMarksSheetProps {
  queue: MarkQueue;
  timeZone?: string;
  onClose(): void;
}

export function UnsentMarksSheet({
  queue,
  timeZone,
  onClose,
}: UnsentMarksSheetProps): ReactElement {
  const { t } = useTranslation(['marking', 'common']);
  const { crashReporter } = usePlatform();
  const { formatDateTime } = useDateFormat(timeZone);
  const { queuedCount, setAsideCount } = useObservableValue(queue.status);
  const [marks, setMarks] = useState<QueuedMark[]>([]);
  const [isSending, setIsSending] = useState(false);
  const markCount = queuedCount + setAsideCount;

  useEffect(() => {
    queue
      .listLatestMarks(maxListedMarkCount)
      .then(setMarks, crashReporter.captureError);
  }, [queue, queuedCount, setAsideCount, crashReporter]);

  async function sendMarks(): Promise<void> {
    setIsSending(true);
    await queue.retryAllMarks().catch(crashReporter.captureError);
    setIsSending(false);
  }

  return (
    <Sheet
      title={t('sync.title')}
      description={t(markCount > 0 ? 'sync.description' : 'sync.allSent')}
      onClose={onClose}
    >
      {setAsideCount > 0 && (
        <Banner
          tone="danger"
          message={t('sync.setAsideNotice', { count: setAsideCount })}
        />
      )}
      {marks.length > 0 && (
        <Card isList>
          {marks.map(mark => (
            <ListRow
              key={mark.id}
              title={mark.employeeName}
              subtitle={`${t(`type.${mark.type}`)} · ${formatDateTime(
                mark.at,
              )}`}
              status={
                mark.rejectionCode ? (
                  <Badge tone="danger" label={t('sync.notAccepted')} />
                ) : (
                  <Badge tone="warning" label={t('sync.waiting')} />
                )
              }
            />
          ))}
        </Card>
      )}
      {markCount > maxListedMarkCount && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('sync.more', { count: markCount - maxListedMarkCount })}
        </Typography>
      )}
      {markCount > 0 ? (
        <Button
          label={t('sync.sendNow')}
          isBusy={isSending}
          onPress={sendMarks}
        />
      ) : (
        <Button label={t('common:done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
