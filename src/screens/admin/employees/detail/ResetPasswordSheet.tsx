import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { useToast } from '../../../../components/feedback/Toast';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../../components/sheets/Sheet';
import { CodeCard } from '../../../../components/text/CodeCard';
import { Typography } from '../../../../components/text/Typography';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { usePlatform } from '../../../../platform/PlatformContext';
import {
  useResetEmployeePasswordMutation,
  type Employee,
} from '../../../../redux/api';
import { spacing } from '../../../../themes';

interface ResetPasswordSheetProps {
  employee: Employee;
  onClose(): void;
}

export function ResetPasswordSheet({
  employee: { id, name },
  onClose,
}: ResetPasswordSheetProps): ReactElement {
  const { t } = useTranslation(['accountMail', 'employees', 'common']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { share } = usePlatform();
  const [resetPassword, { data: issued, error, isLoading }] =
    useResetEmployeePasswordMutation();

  if (!issued) {
    return (
      <ConfirmSheet
        title={t('resetPassword.title')}
        description={t('resetPassword.description', { name })}
        confirmLabel={t('resetPassword.action')}
        isBusy={isLoading}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={() => resetPassword({ id })}
        onClose={onClose}
      />
    );
  }
  const { email, temporaryPassword } = issued;

  function sharePassword(): void {
    share
      .shareText(t('resetPassword.message', { email, temporaryPassword }))
      .catch(() => showToast(t('employees:shareFailed')));
  }

  return (
    <Sheet
      title={t('resetPassword.issuedTitle')}
      description={t('resetPassword.issuedDescription', { name, email })}
      isDismissible={false}
      onClose={onClose}
    >
      <CodeCard code={temporaryPassword} />
      <Typography variant="caption" color="textSecondary" align="center">
        {t('resetPassword.shownOnce')}
      </Typography>
      <View style={styles.buttons}>
        <Button
          label={t('common:share')}
          icon={Share}
          variant="secondary"
          onPress={sharePassword}
        />
        <Button label={t('common:done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
