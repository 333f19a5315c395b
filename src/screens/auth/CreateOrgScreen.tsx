import Joi from 'joi';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  emailInputProps,
  newPasswordInputProps,
} from '../../components/inputs/credentialInputProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { SelectField } from '../../components/inputs/SelectField';
import { TimeZoneSheet } from '../../components/sheets/TimeZoneSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { usePlatform } from '../../platform/PlatformContext';
import type { RegisterOrgRequest } from '../../redux/api';
import { registerOrg } from '../../redux/slices/sessionSlice';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
  requiredTextSchema,
} from '../../utils/fieldSchemas';
import { describeTimeZone, isKnownTimeZone } from '../../utils/timeZones';
import { AuthFormLayout } from './AuthFormLayout';

const schema = Joi.object<RegisterOrgRequest>({
  orgName: nameSchema,
  timeZone: requiredTextSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function CreateOrgScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'app']);
  const dispatch = useAppDispatch();
  const phoneTimeZone = usePlatform().locale.getTimeZone();
  const [isTimeZoneSheetOpen, setIsTimeZoneSheetOpen] = useState(false);
  const form = useValidatedForm({
    schema,
    defaultValues: {
      orgName: '',
      timeZone: isKnownTimeZone(phoneTimeZone) ? phoneTimeZone : 'UTC',
      email: '',
      password: '',
    },
    errorFields: { email_taken: 'email' },
    onSubmit: values => dispatch(registerOrg(values)),
  });
  const timeZone = useController({ control: form.control, name: 'timeZone' });
  const { city, offset } = describeTimeZone(timeZone.field.value);

  return (
    <AuthFormLayout
      title={t('createOrg.title')}
      description={t('createOrg.description')}
      submitLabel={t('createOrg.action')}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="orgName"
        label={t('createOrg.orgName')}
        icon={Building}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <SelectField
        label={t('app:timeZone.label')}
        icon={Globe}
        value={`${city} · ${offset}`}
        error={timeZone.fieldState.error?.message}
        onPress={() => setIsTimeZoneSheetOpen(true)}
      />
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
        {...newPasswordInputProps}
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {isTimeZoneSheetOpen && (
        <TimeZoneSheet
          selectedName={timeZone.field.value}
          onSelect={timeZone.field.onChange}
          onClose={() => setIsTimeZoneSheetOpen(false)}
        />
      )}
    </AuthFormLayout>
  );
}
