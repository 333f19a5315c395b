import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { WebhookDelivery } from '../../../redux/api';
import { joinDetails } from '../../../utils/joinDetails';
import { eventKeys, isWebhookEvent } from './webhookEvents';

const stateTones = {
  delivered: 'success',
  pending: 'neutral',
  retrying: 'warning',
  failed: 'danger',
} as const;

export function DeliveryRow({
  delivery,
}: {
  delivery: WebhookDelivery;
}): ReactElement {
  const { t } = useTranslation('webhooks');
  const { formatDateTime, formatTime } = useDateFormat();
  const { event, attemptCount, failure, nextAttemptAt } = delivery;
  const state = nextAttemptAt ? 'retrying' : delivery.status;
  const lines = [
    joinDetails(
      formatDateTime(delivery.createdAt),
      attemptCount > 1 ? t('log.attemptCount', { count: attemptCount }) : null,
    ),
    failure && t(`failures.${failure}`, { status: delivery.responseStatus }),
    nextAttemptAt && t('log.nextAttempt', { time: formatTime(nextAttemptAt) }),
  ];

  return (
    <ListRow
      title={t(`events.${isWebhookEvent(event) ? eventKeys[event] : 'test'}`)}
      subtitle={lines.filter(Boolean).join('\n')}
      status={<Badge label={t(`log.${state}`)} tone={stateTones[state]} />}
    />
  );
}
