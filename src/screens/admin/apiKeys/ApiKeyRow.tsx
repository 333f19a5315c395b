import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ApiKey } from '../../../redux/api';

interface ApiKeyRowProps {
  apiKey: ApiKey;
  onRevoke?(): void;
}

export function ApiKeyRow({ apiKey, onRevoke }: ApiKeyRowProps): ReactElement {
  const { t } = useTranslation('apiKeys');
  const { formatDate, formatDateTime } = useDateFormat();
  const { label, prefix, lastUsedAt, revokedAt } = apiKey;

  function formatStatus(): string {
    if (revokedAt) {
      return t('revokedOn', { date: formatDate(revokedAt) });
    }
    return lastUsedAt
      ? t('lastUsed', { time: formatDateTime(lastUsedAt) })
      : t('neverUsed');
  }

  return (
    <ListRow
      title={label}
      subtitle={`${prefix}…\n${formatStatus()}`}
      color={revokedAt ? 'textSecondary' : 'text'}
      leading={
        <IconCircle
          icon={KeyRound}
          size={40}
          tone={revokedAt ? 'neutral' : 'success'}
        />
      }
      trailing={
        onRevoke && (
          <IconButton
            icon={Ban}
            label={t('revoke.action', { label })}
            color="textSecondary"
            onPress={onRevoke}
          />
        )
      }
    />
  );
}
