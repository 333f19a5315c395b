import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  emailInputProps,
  newPasswordInputProps,
} from '../../../components/inputs/credentialInputProps';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useCreateAdminMutation,
  type CreateAdminRequest,
} from '../../../redux/api';
import { emailSchema, newPasswordSchema } from '../../../utils/fieldSchemas';

const schema = Joi.object<CreateAdminRequest>({
  email: emailSchema,
  password: newPasswordSchema,
});

// The credentials are another person's, so this phone must not fill or save them.
const noAutofillProps = {
  autoComplete: 'off',
  textContentType: 'none',
} as const;

export function AddAdminSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const [createAdmin] = useCreateAdminMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { email: '', password: '' },
    errorFields: { email_taken: 'email' },
    onSubmit: async createAdminRequest => {
      await createAdmin({ createAdminRequest }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('admins.add')}
      description={t('admins.addDescription')}
      confirmLabel={t('common:add')}
      onClose={onClose}
    >
      <FormTextField
        {...emailInputProps}
        {...noAutofillProps}
        control={form.control}
        name="email"
        label={t('auth:email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordInputProps}
        {...noAutofillProps}
        control={form.control}
        name="password"
        label={t('admins.firstPassword')}
        hint={t('auth:passwordHint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
