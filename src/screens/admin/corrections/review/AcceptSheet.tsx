import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/feedback/Banner';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import type { ReviewItem } from '../../../../redux/api';
import { useReviewDecision } from './useReviewDecision';

export interface DecisionSheetProps {
  items: ReviewItem[];
  onDecided?(): void;
  onClose(): void;
}

export function AcceptSheet({
  items,
  onDecided,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('corrections');
  const getErrorMessage = useErrorMessage();
  const { decideItems, isDeciding } = useReviewDecision('accept');
  const [errorMessage, setErrorMessage] = useState<string>();
  const heldCount = items.filter(({ mark }) => mark.voided).length;
  const unpairedCount = items.filter(
    ({ kind }) => kind === 'missing_out' || kind === 'missing_in',
  ).length;

  async function acceptItems(): Promise<void> {
    try {
      await decideItems(items);
      onClose();
      onDecided?.();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ConfirmSheet
      title={t('review.acceptSheet.title', { count: items.length })}
      description={t('review.acceptSheet.description', { count: items.length })}
      confirmLabel={t('accept')}
      isBusy={isDeciding}
      errorMessage={errorMessage}
      onConfirm={acceptItems}
      onClose={onClose}
    >
      {heldCount > 0 && (
        <Banner message={t('review.acceptSheet.held', { count: heldCount })} />
      )}
      {unpairedCount > 0 && (
        <Banner
          tone="warning"
          message={t('review.acceptSheet.unpaired', { count: unpairedCount })}
        />
      )}
    </ConfirmSheet>
  );
}
