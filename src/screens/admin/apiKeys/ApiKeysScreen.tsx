import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { TitleBar } from '../../../components/layout/TitleBar';
import { Typography } from '../../../components/text/Typography';
import type { ScreenProps } from '../../../navigation/types';
import { useListApiKeysQuery, type ApiKey } from '../../../redux/api';
import { ApiKeyRow } from './ApiKeyRow';
import { CreateApiKeySheet } from './CreateApiKeySheet';
import { RevokeApiKeySheet } from './RevokeApiKeySheet';

export function ApiKeysScreen({
  navigation,
}: ScreenProps<'ApiKeys'>): ReactElement {
  const { t } = useTranslation('apiKeys');
  // No event announces a key's use, so the list loads on each visit.
  const query = useListApiKeysQuery({}, { refetchOnMountOrArgChange: true });
  const [isCreating, setIsCreating] = useState(false);
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey>();
  const activeKeys =
    query.data?.items.filter(key => key.revokedAt === null) ?? [];
  const revokedKeys =
    query.data?.items.filter(key => key.revokedAt !== null) ?? [];

  return (
    <Screen
      footer={
        query.data && (
          <Button
            label={t('create.title')}
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <QueryContent query={query}>
        {({ items }) => (
          <>
            {items.length === 0 ? (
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
          </>
        )}
      </QueryContent>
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
