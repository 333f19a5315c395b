import Joi from 'joi';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { emailInputProps } from '../../components/inputs/credentialInputProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBar } from '../../components/layout/TitleBar';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetMailStatusQuery,
  useRequestPasswordResetMutation,
} from '../../redux/api';
import { emailSchema } from '../../utils/fieldSchemas';
import { AuthFormLayout } from './AuthFormLayout';

const schema = Joi.object<{ email: string }>({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation(['accountMail', 'auth']);
  const language = useAppLanguage();
  const mailStatus = useGetMailStatusQuery();
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestReset({
        passwordResetRequest: { email, language },
      }).unwrap();
      navigation.navigate('ResetPassword', { email });
    },
  });

  if (mailStatus.data?.isConfigured === false) {
    return (
      <Screen>
        <TitleBar onBack={navigation.goBack} />
        <ScrollContent>
          <EmptyState
            icon={MailX}
            tone="neutral"
            title={t('mailMissing')}
            description={t('forgot.mailMissing')}
          >
            <Button
              label={t('forgot.backToSignIn')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <AuthFormLayout
      title={t('forgot.title')}
      description={t('forgot.description')}
      submitLabel={t('forgot.send')}
      form={form}
    >
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t('auth:email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthFormLayout>
  );
}
