import Joi from 'joi';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const schema = Joi.object<{ password: string }>({
  password: Joi.string().required(),
});

interface KioskExitSheetProps {
  onActivity(): void;
  onClose(): void;
}

export function KioskExitSheet({
  onActivity,
  onClose,
}: KioskExitSheetProps): ReactElement {
  const { t } = useTranslation('station');
  const { station } = useServices();
  const { control, submit, isSubmitting, submitError } = useValidatedForm({
    schema,
    defaultValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    onSubmit: ({ password }) => {
      onActivity();
      return station.exitKiosk(password);
    },
  });

  return (
    <ConfirmSheet
      title={t('exit.title')}
      description={t('exit.description')}
      confirmLabel={t('exit.confirm')}
      isBusy={isSubmitting}
      errorMessage={submitError}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="password"
        label={t('exit.password')}
        icon={Lock}
        secureTextEntry
        autoCapitalize="none"
        // A shared phone must not offer to remember the password.
        autoComplete="off"
        // The menu of selected text can open other apps: Share, Look Up, Web Search.
        contextMenuHidden
        returnKeyType="go"
        onChange={onActivity}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
