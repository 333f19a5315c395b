import Joi from 'joi';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  emailInputProps,
  newPasswordInputProps,
} from '../../components/inputs/credentialInputProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useAppDispatch } from '../../hooks/useStore';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { JoinOrgRequest } from '../../redux/api';
import { joinOrg } from '../../redux/slices/sessionSlice';
import { emailSchema, newPasswordSchema } from '../../utils/fieldSchemas';
import { AuthFormLayout } from './AuthFormLayout';

const schema = Joi.object<JoinOrgRequest>({
  joinCode: Joi.string().trim().max(32).required(),
  email: emailSchema,
  password: newPasswordSchema,
});

export function JoinOrgScreen(): ReactElement {
  const { t } = useTranslation(['enrollment', 'auth']);
  const dispatch = useAppDispatch();
  const form = useValidatedForm({
    schema,
    defaultValues: { joinCode: '', email: '', password: '' },
    errorFields: { join_code_invalid: 'joinCode', email_taken: 'email' },
    onSubmit: values => dispatch(joinOrg(values)),
  });

  return (
    <AuthFormLayout
      title={t('join.title')}
      description={t('join.description')}
      submitLabel={t('join.action')}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="joinCode"
        label={t('join.code')}
        icon={Ticket}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t('auth:email')}
        hint={t('join.emailHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="password"
        label={t('auth:password')}
        hint={t('auth:passwordHint')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthFormLayout>
  );
}
