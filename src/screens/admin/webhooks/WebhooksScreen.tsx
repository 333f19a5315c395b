import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { Typography } from '../../../components/text/Typography';
import type { ScreenProps } from '../../../navigation/types';
import { useListWebhooksQuery } from '../../../redux/api';
import { WebhookRow } from './WebhookRow';

export function WebhooksScreen({
  navigation,
}: ScreenProps<'Webhooks'>): ReactElement {
  const { t } = useTranslation('webhooks');
  // No event announces a failed delivery, so the list loads on each visit.
  const query = useListWebhooksQuery({}, { refetchOnMountOrArgChange: true });

  return (
    <Screen
      footer={
        query.data && (
          <Button
            label={t('form.addTitle')}
            icon={Plus}
            onPress={() => navigation.navigate('WebhookForm')}
          />
        )
      }
    >
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={WebhookIcon}
              title={t('empty')}
              description={t('description')}
            />
          ) : (
            <>
              <Typography color="textSecondary">{t('description')}</Typography>
              <Card isList>
                {items.map(webhook => (
                  <WebhookRow
                    key={webhook.id}
                    webhook={webhook}
                    onPress={() =>
                      navigation.navigate('WebhookDetail', { webhook })
                    }
                  />
                ))}
              </Card>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
