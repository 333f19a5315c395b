import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SecretSheet } from '../../../components/sheets/SecretSheet';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useCreateApiKeyMutation,
  type CreateApiKeyRequest,
  type CreatedApiKey,
} from '../../../redux/api';
import { nameSchema } from '../../../utils/fieldSchemas';

const schema = Joi.object<CreateApiKeyRequest>({ label: nameSchema });

/** Asks for a label, then shows the new key. */
export function CreateApiKeySheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('apiKeys');
  const [createApiKey] = useCreateApiKeyMutation();
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();
  const form = useValidatedForm({
    schema,
    defaultValues: { label: '' },
    onSubmit: async createApiKeyRequest =>
      setCreatedKey(await createApiKey({ createApiKeyRequest }).unwrap()),
  });

  if (createdKey) {
    return (
      <SecretSheet
        title={t('created.title')}
        description={createdKey.label}
        secret={createdKey.key}
        warning={t('created.warning')}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      form={form}
      title={t('create.title')}
      description={t('create.description')}
      confirmLabel={t('create.confirm')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('create.label')}
        placeholder={t('create.placeholder')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
