import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/Toast';
import {
  currentPasswordInputProps,
  newPasswordInputProps,
} from '../../components/inputs/credentialInputProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useChangePasswordMutation,
  type ChangePasswordRequest,
} from '../../redux/api';
import {
  newPasswordSchema,
  requiredTextSchema,
} from '../../utils/fieldSchemas';

const schema = Joi.object<ChangePasswordRequest>({
  currentPassword: requiredTextSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword' },
    onSubmit: async changePasswordRequest => {
      await changePassword({ changePasswordRequest }).unwrap();
      showToast(t('password.changed'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('password.title')}
      description={t('password.description')}
      confirmLabel={t('common:save')}
      onClose={onClose}
    >
      <FormTextField
        {...currentPasswordInputProps}
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('auth:passwordHint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
