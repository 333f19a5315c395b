import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import type { Webhook } from '../../../redux/api';
import { joinDetails } from '../../../utils/joinDetails';

const stateTones = {
  active: 'success',
  failing: 'danger',
  paused: 'neutral',
} as const;

function getState({ isEnabled, isFailing }: Webhook): keyof typeof stateTones {
  if (!isEnabled) {
    return 'paused';
  }
  return isFailing ? 'failing' : 'active';
}

interface WebhookRowProps {
  webhook: Webhook;
  onPress?(): void;
}

export function WebhookRow({
  webhook,
  onPress,
}: WebhookRowProps): ReactElement {
  const { t } = useTranslation('webhooks');
  const state = getState(webhook);
  const [, host, path] = webhook.url.match(/\/\/([^/?#]*)([^?#]*)/) ?? [];
  return (
    <ListRow
      title={host}
      subtitle={joinDetails(
        path,
        t('eventCount', { count: webhook.events.length }),
      )}
      status={<Badge label={t(`state.${state}`)} tone={stateTones[state]} />}
      onPress={onPress}
    />
  );
}
