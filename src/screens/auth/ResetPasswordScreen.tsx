import Joi from 'joi';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/Toast';
import { newPasswordInputProps } from '../../components/inputs/credentialInputProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../hooks/useStore';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import {
  useRequestPasswordResetMutation,
  type ResetPasswordRequest,
} from '../../redux/api';
import { resetPassword } from '../../redux/slices/sessionSlice';
import { newPasswordSchema, requirePattern } from '../../utils/fieldSchemas';
import { AuthFormLayout } from './AuthFormLayout';
import { FieldLink } from './FieldLink';

const schema = Joi.object<Omit<ResetPasswordRequest, 'email'>>({
  code: Joi.string()
    .replace(/\s/g, '')
    .custom(requirePattern(/^\d{8}$/, 'resetCode.invalid'))
    .required(),
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation(['accountMail', 'auth']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const language = useAppLanguage();
  const [requestReset, { isLoading }] = useRequestPasswordResetMutation();
  const { email } = route.params;
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '', newPassword: '' },
    errorFields: { reset_code_invalid: 'code' },
    onSubmit: values => dispatch(resetPassword({ ...values, email })),
  });

  async function requestNewCode(): Promise<void> {
    const { error } = await requestReset({
      passwordResetRequest: { email, language },
    });
    if (error) {
      showToast(getErrorMessage(error));
    } else {
      form.resetField('code');
      showToast(t('reset.resent'));
    }
  }

  return (
    <AuthFormLayout
      title={t('reset.title')}
      description={t('reset.description', { email })}
      submitLabel={t('reset.action')}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        icon={Hash}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FieldLink
        label={t('reset.resend')}
        isBusy={isLoading}
        onPress={requestNewCode}
      />
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="newPassword"
        label={t('reset.newPassword')}
        hint={t('auth:passwordHint')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthFormLayout>
  );
}
