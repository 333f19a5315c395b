import Joi from 'joi';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { Card } from '../../../components/layout/Card';
import { FormScreen } from '../../../components/layout/FormScreen';
import { ChoiceRow } from '../../../components/lists/ChoiceRow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCreateWebhookMutation,
  useUpdateWebhookMutation,
  type CreateWebhookRequest,
  type WebhookEvent,
  type WebhookWithSecret,
} from '../../../redux/api';
import { requirePattern } from '../../../utils/fieldSchemas';
import { SigningSecretSheet } from './SigningSecretSheet';
import { eventKeys, webhookEvents } from './webhookEvents';

const schema = Joi.object<CreateWebhookRequest>({
  url: Joi.string()
    .trim()
    .max(2000)
    .custom(requirePattern(/^https?:\/\/\S+$/i, 'webhookUrl.invalid'))
    .required(),
  events: Joi.array().min(1).required(),
});

const defaultEvents: WebhookEvent[] = [
  'mark.created',
  'mark.voided',
  'mark.updated',
];

export function WebhookFormScreen({
  navigation,
  route,
}: ScreenProps<'WebhookForm'>): ReactElement {
  const { t } = useTranslation(['webhooks', 'common']);
  const edited = route.params?.webhook;
  const [createWebhook] = useCreateWebhookMutation();
  const [updateWebhook] = useUpdateWebhookMutation();
  const [created, setCreated] = useState<WebhookWithSecret>();
  const [isFinished, setIsFinished] = useState(false);
  const form = useValidatedForm<CreateWebhookRequest>({
    schema,
    defaultValues: {
      url: edited?.url ?? '',
      events: edited?.events ?? defaultEvents,
    },
    onSubmit: saveWebhook,
  });
  const { field: events, fieldState } = useController({
    control: form.control,
    name: 'events',
  });

  async function saveWebhook(values: CreateWebhookRequest): Promise<void> {
    if (edited) {
      const { id } = edited;
      await updateWebhook({ id, updateWebhookRequest: values }).unwrap();
      setIsFinished(true);
    } else {
      const request = createWebhook({ createWebhookRequest: values });
      setCreated(await request.unwrap());
    }
  }

  function leaveScreen(): void {
    if (created) {
      navigation.replace('WebhookDetail', { webhook: created.webhook });
    } else {
      navigation.goBack();
    }
  }

  function toggleEvent(event: WebhookEvent): void {
    events.onChange(
      events.value.includes(event)
        ? events.value.filter(other => other !== event)
        : [...events.value, event],
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(edited ? 'form.editTitle' : 'form.addTitle')}
      submitLabel={edited ? t('common:save') : t('form.add')}
      isFinished={isFinished}
      onFinished={leaveScreen}
    >
      <FormTextField
        control={form.control}
        name="url"
        label={t('form.url')}
        placeholder="https://"
        icon={Link}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldFrame label={t('form.events')}>
        {fieldState.error && (
          <Banner tone="danger" message={t('form.noEvents')} />
        )}
        <Card isList>
          {webhookEvents.map(event => (
            <ChoiceRow
              key={event}
              role="checkbox"
              title={t(`events.${eventKeys[event]}`)}
              subtitle={event}
              isSelected={events.value.includes(event)}
              onPress={() => toggleEvent(event)}
            />
          ))}
        </Card>
      </FieldFrame>
      {created && !isFinished && (
        <SigningSecretSheet
          secret={created.secret}
          onClose={() => setIsFinished(true)}
        />
      )}
    </FormScreen>
  );
}
