import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  description?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm(): void;
  onClose(): void;
  /** Fields or details above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive = false,
  isBusy,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Sheet {...sheetProps}>
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={t('cancel')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
