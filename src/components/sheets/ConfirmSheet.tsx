import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  title: string;
  description?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Keeps the sheet open, so that the request's result or failure is seen. */
  isBusy?: boolean;
  isDismissible?: boolean;
  errorMessage?: string;
  onConfirm(): void;
  onClose(): void;
  /** Fields or details above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive = false,
  isBusy = false,
  isDismissible = true,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Sheet {...sheetProps} isDismissible={isDismissible && !isBusy}>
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
          isDisabled={isBusy}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
