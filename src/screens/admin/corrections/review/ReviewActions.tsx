import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { ButtonPair } from '../../../../components/buttons/ButtonPair';
import { useToast } from '../../../../components/feedback/Toast';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import type { ReviewItem } from '../../../../redux/api';
import { spacing } from '../../../../themes';
import { AcceptSheet } from './AcceptSheet';
import { useLikelyFix } from './useLikelyFix';
import { useReviewDecision } from './useReviewDecision';

/** The likely fix of one item, then Accept and Void. */
export function ReviewActions({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const fix = useLikelyFix(item);
  const { decideItems, isDeciding } = useReviewDecision('accept');
  const [isConfirming, setIsConfirming] = useState(false);

  function acceptItem(): void {
    if (item.kind === 'flagged_mark') {
      decideItems([item]).catch(error => showToast(getErrorMessage(error)));
    } else {
      // Accepting a faulty day leaves its hours as they are, which needs saying first.
      setIsConfirming(true);
    }
  }

  return (
    <View style={styles.buttons}>
      {fix && (
        <Button
          isCompact
          label={fix.label}
          onPress={() => navigation.navigate('CorrectMark', fix.draft)}
        />
      )}
      <ButtonPair>
        <Button
          isCompact
          label={t('void')}
          variant="danger"
          onPress={() =>
            navigation.navigate('CorrectMark', {
              action: 'void',
              mark: item.mark,
            })
          }
        />
        <Button
          isCompact
          label={t('accept')}
          variant={fix ? 'secondary' : 'primary'}
          isBusy={isDeciding}
          onPress={acceptItem}
        />
      </ButtonPair>
      {isConfirming && (
        <AcceptSheet items={[item]} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
