import Joi from 'joi';
import Link from 'lucide-react-native/icons/link';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../../../components/app/LeaveGuard';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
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
  const [updateWebhook, { isSuccess: isUpdated }] = useUpdateWebhookMutation();
  const [created, setCreated] = useState<WebhookWithSecret>();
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

  // The screen closes only after a render has released the leave guard.
  useEffect(() => {
    if (isUpdated) {
      navigation.goBack();
    }
  }, [isUpdated, navigation]);

  async function saveWebhook(values: CreateWebhookRequest): Promise<void> {
    if (edited) {
      const { id } = edited;
      await updateWebhook({ id, updateWebhookRequest: values }).unwrap();
    } else {
      const request = createWebhook({ createWebhookRequest: values });
      setCreated(await request.unwrap());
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
    <Screen
      footer={
        <>
          {form.submitError && (
            <Banner tone="danger" message={form.submitError} />
          )}
          <Button
            label={edited ? t('common:save') : t('form.add')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <TitleBar
        title={t(edited ? 'form.editTitle' : 'form.addTitle')}
        onBack={navigation.goBack}
      />
      <ScrollContent>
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
      </ScrollContent>
      <LeaveGuard
        isActive={form.formState.isDirty && !created && !isUpdated}
        title={t('form.leaveTitle')}
        description={t('form.leaveDescription')}
        confirmLabel={t('form.leaveConfirm')}
      />
      {created && (
        <SigningSecretSheet
          secret={created.secret}
          onClose={() =>
            navigation.replace('WebhookDetail', { webhook: created.webhook })
          }
        />
      )}
    </Screen>
  );
}
