import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { ButtonPair } from '../../../../components/buttons/ButtonPair';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Typography } from '../../../../components/text/Typography';
import type { ReviewDecision, ReviewItem } from '../../../../redux/api';
import { sizes, spacing, useThemeColors } from '../../../../themes';
import { AcceptSheet } from './AcceptSheet';
import { maxDecisionItemCount } from './reviewItems';
import { VoidSheet } from './VoidSheet';

interface SelectionBarProps {
  items: ReviewItem[];
  onSelectAll(): void;
  /** Called after a decision, and on Cancel. */
  onFinish(): void;
}

/** The bulk actions on the selected items. */
export function SelectionBar({
  items,
  onSelectAll,
  onFinish,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const borderColor = useThemeColors().border;
  const [decision, setDecision] = useState<ReviewDecision>();
  const isOverLimit = items.length > maxDecisionItemCount;
  const isDisabled = items.length === 0 || isOverLimit;
  const sheetProps = {
    items,
    onDecided: onFinish,
    onClose: () => setDecision(undefined),
  };

  return (
    <View style={[styles.bar, { borderColor }]}>
      <View style={styles.row}>
        <IconButton icon={X} label={t('common:cancel')} onPress={onFinish} />
        <Typography
          variant="label"
          color={isOverLimit ? 'danger' : 'text'}
          style={styles.count}
        >
          {isOverLimit
            ? t('review.selectionLimit', { limit: maxDecisionItemCount })
            : t('review.selected', { count: items.length })}
        </Typography>
        <Button
          label={t('review.selectAll')}
          variant="link"
          onPress={onSelectAll}
        />
      </View>
      <ButtonPair>
        <Button
          isCompact
          label={t('void')}
          variant="danger"
          isDisabled={isDisabled}
          onPress={() => setDecision('void')}
        />
        <Button
          isCompact
          label={t('accept')}
          isDisabled={isDisabled}
          onPress={() => setDecision('accept')}
        />
      </ButtonPair>
      {decision === 'accept' && <AcceptSheet {...sheetProps} />}
      {decision === 'void' && <VoidSheet {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  count: { flex: 1 },
});
