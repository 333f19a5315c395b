import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useToast } from '../../../components/feedback/Toast';
import { Card } from '../../../components/layout/Card';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { TitleBar } from '../../../components/layout/TitleBar';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import {
  useListWebhookDeliveriesQuery,
  useListWebhooksQuery,
  useSendWebhookTestMutation,
} from '../../../redux/api';
import { DeliveryRow } from './DeliveryRow';
import { WebhookActions } from './WebhookActions';
import { WebhookRow } from './WebhookRow';

/** No event announces a delivery. */
const refreshOptions = {
  pollingInterval: 10_000,
  refetchOnMountOrArgChange: true,
};

export function WebhookDetailScreen({
  navigation,
  route,
}: ScreenProps<'WebhookDetail'>): ReactElement {
  const { t } = useTranslation('webhooks');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { id } = route.params.webhook;
  const { data: webhooks } = useListWebhooksQuery({}, refreshOptions);
  const webhook =
    webhooks?.items.find(item => item.id === id) ?? route.params.webhook;
  const deliveries = useListWebhookDeliveriesQuery({ id }, refreshOptions);
  const [sendWebhookTest, test] = useSendWebhookTestMutation();

  async function sendTest(): Promise<void> {
    const { data } = await sendWebhookTest({ id });
    if (data?.status === 'delivered') {
      showToast(t('test.delivered'));
    }
  }

  function formatTestFailure(): string | undefined {
    if (test.error) {
      return getErrorMessage(test.error);
    }
    const { failure, responseStatus } = test.data ?? {};
    return failure && t(`failures.${failure}`, { status: responseStatus });
  }
  const testFailure = formatTestFailure();

  return (
    <Screen
      footer={
        <>
          {testFailure && <Banner tone="danger" message={testFailure} />}
          <Button
            label={t('test.action')}
            icon={Send}
            isBusy={test.isLoading}
            onPress={sendTest}
          />
        </>
      }
    >
      <TitleBar
        title={t('detailTitle')}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('WebhookForm', { webhook })}
          />
        }
      />
      <QueryContent query={deliveries}>
        {({ items }) => (
          <>
            <Card isList>
              <WebhookRow webhook={webhook} />
            </Card>
            <WebhookActions webhook={webhook} />
            {items.length === 0 ? (
              <EmptyState
                icon={Inbox}
                title={t('log.empty')}
                description={t('log.emptyDescription')}
              />
            ) : (
              <Section title={t('log.title')}>
                <Card isList>
                  {items.map(delivery => (
                    <DeliveryRow key={delivery.id} delivery={delivery} />
                  ))}
                </Card>
              </Section>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
