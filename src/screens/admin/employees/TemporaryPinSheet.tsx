import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { DigitTiles } from '../../../components/text/DigitTiles';
import { Sheet } from '../../../components/sheets/Sheet';
import { Typography } from '../../../components/text/Typography';
import { spacing } from '../../../themes';
import { useSharePin, type IssuedPin } from './useSharePin';

interface TemporaryPinSheetProps {
  issuedPin: IssuedPin;
  onClose(): void;
  /** A further button, below "Share". */
  children?: ReactNode;
}

export function TemporaryPinSheet({
  issuedPin,
  onClose,
  children,
}: TemporaryPinSheetProps): ReactElement {
  const { t } = useTranslation(['employees', 'common']);
  const sharePin = useSharePin();
  const { name, code, temporaryPin } = issuedPin;
  return (
    <Sheet
      title={t('pin.title')}
      description={t('pin.description', { name, code })}
      isDismissible={false}
      onClose={onClose}
    >
      <DigitTiles digits={temporaryPin} label={t('pin.title')} />
      <Typography variant="caption" color="textSecondary" align="center">
        {t('pin.shownOnce')}
      </Typography>
      <View style={styles.buttons}>
        <Button
          label={t('common:share')}
          icon={Share}
          variant="secondary"
          onPress={() => sharePin(issuedPin)}
        />
        {children}
        <Button label={t('common:done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
