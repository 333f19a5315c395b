import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import {
  currentPasswordInputProps,
  emailInputProps,
} from '../../components/inputs/credentialInputProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { Typography } from '../../components/text/Typography';
import { useAppDispatch } from '../../hooks/useStore';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import type { LoginRequest } from '../../redux/api';
import { signIn } from '../../redux/slices/sessionSlice';
import { spacing } from '../../themes';
import { emailSchema, requiredTextSchema } from '../../utils/fieldSchemas';
import { AuthFormLayout } from './AuthFormLayout';
import { FieldLink } from './FieldLink';

const schema = Joi.object<LoginRequest>({
  email: emailSchema,
  password: requiredTextSchema,
});

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'accountMail', 'enrollment']);
  const dispatch = useAppDispatch();
  const form = useValidatedForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: values => dispatch(signIn(values)),
  });

  return (
    <AuthFormLayout
      title={t('signIn.title')}
      description={t('signIn.description')}
      submitLabel={t('signIn.action')}
      form={form}
    >
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...currentPasswordInputProps}
        control={form.control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FieldLink
        label={t('accountMail:forgot.link')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
      />
      <View style={styles.join}>
        <Typography variant="caption" color="textSecondary">
          {t('signIn.joinPrompt')}
        </Typography>
        <Button
          label={t('enrollment:join.title')}
          variant="link"
          style={styles.joinLink}
          onPress={() => navigation.navigate('JoinOrg')}
        />
      </View>
    </AuthFormLayout>
  );
}

const styles = StyleSheet.create({
  join: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    marginBottom: -spacing.xl,
  },
  joinLink: { paddingHorizontal: spacing.sm },
});
