import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { TitleBar } from '../../../components/layout/TitleBar';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { Typography } from '../../../components/text/Typography';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import { useListApiKeysQuery, type ApiKey } from '../../../redux/api';
import { ApiKeyRow } from './ApiKeyRow';
import { CreateApiKeySheet } from './CreateApiKeySheet';
import { RevokeApiKeySheet } from './RevokeApiKeySheet';

export function ApiKeysScreen({
  navigation,
}: ScreenProps<'ApiKeys'>): ReactElement {
  const { t } = useTranslation(['apiKeys', 'common']);
  const getErrorMessage = useErrorMessage();
  // No event announces a key's use, so the list loads on each visit.
  const { data, error, refetch } = useListApiKeysQuery(
    {},
    { refetchOnMountOrArgChange: true },
  );
  const [isCreating, setIsCreating] = useState(false);
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey>();
  const activeKeys = data?.items.filter(key => key.revokedAt === null) ?? [];
  const revokedKeys = data?.items.filter(key => key.revokedAt !== null) ?? [];

  return (
    <Screen
      footer={
        data && (
          <Button
            label={t('create.title')}
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      {data && (
        <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
          {error && (
            <Banner
              tone="warning"
              message={getErrorMessage(error)}
              actionLabel={t('common:tryAgain')}
              onPress={refetch}
            />
          )}
          {data.items.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title={t('empty')}
              description={t('description')}
            />
          ) : (
            <Typography color="textSecondary">{t('description')}</Typography>
          )}
          {activeKeys.length > 0 && (
            <Card isList>
              {activeKeys.map(key => (
                <ApiKeyRow
                  key={key.id}
                  apiKey={key}
                  onRevoke={() => setKeyToRevoke(key)}
                />
              ))}
            </Card>
          )}
          {revokedKeys.length > 0 && (
            <Section title={t('revokedTitle')}>
              <Card isList>
                {revokedKeys.map(key => (
                  <ApiKeyRow key={key.id} apiKey={key} />
                ))}
              </Card>
            </Section>
          )}
        </ScrollContent>
      )}
      {!data && error && (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      )}
      {!data && !error && <Skeleton rowCount={3} />}
      {isCreating && <CreateApiKeySheet onClose={() => setIsCreating(false)} />}
      {keyToRevoke && (
        <RevokeApiKeySheet
          apiKey={keyToRevoke}
          onClose={() => setKeyToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
