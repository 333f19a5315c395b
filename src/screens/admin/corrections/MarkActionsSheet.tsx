import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { MarkSheet } from '../../../components/sheets/MarkSheet';
import type { Mark } from '../../../redux/api';
import { spacing } from '../../../themes';

interface MarkActionsSheetProps {
  mark: Mark;
  onClose(): void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** A mark's details, with the corrections that an administrator can make to it. */
export function MarkActionsSheet({
  mark,
  onClose,
  children,
}: MarkActionsSheetProps): ReactElement {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  // A mark that is held for review is stored voided, and is still open to correction.
  const canCorrect = !mark.voided || mark.needsReview;

  function correctMark(action: 'change_time' | 'void'): void {
    onClose();
    navigation.navigate('CorrectMark', { action, mark });
  }

  return (
    <MarkSheet mark={mark} onClose={onClose}>
      {children}
      {canCorrect && (
        <View style={styles.buttons}>
          <Button
            isCompact
            label={t('actions.change_time')}
            icon={Clock}
            variant="secondary"
            style={styles.button}
            onPress={() => correctMark('change_time')}
          />
          <Button
            isCompact
            label={t('void')}
            icon={Ban}
            variant="danger"
            style={styles.button}
            onPress={() => correctMark('void')}
          />
        </View>
      )}
    </MarkSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
