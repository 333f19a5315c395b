import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/feedback/Toast';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useDecideReviewItemsMutation,
  type ReviewDecision,
  type ReviewItem,
} from '../../../../redux/api';

interface ReviewDecisionState {
  /** Announces the outcome in a toast. Rejects when the request fails. */
  decideItems(items: ReviewItem[], reason?: string): Promise<void>;
  isDeciding: boolean;
}

export function useReviewDecision(
  decision: ReviewDecision,
): ReviewDecisionState {
  const { t } = useTranslation('corrections');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [sendDecision, { isLoading }] = useDecideReviewItemsMutation();

  function describeRefusal(code: string): string {
    return code === 'already_marked'
      ? t('review.duplicate')
      : getErrorMessage({ kind: 'refused', code });
  }

  async function decideItems(
    items: ReviewItem[],
    reason?: string,
  ): Promise<void> {
    const { decidedCount, skipped } = await sendDecision({
      reviewDecisionRequest: {
        decision,
        reason,
        items: items.map(({ kind, mark }) => ({ kind, markId: mark.id })),
      },
    }).unwrap();

    const causes = new Set(skipped.map(({ code }) => describeRefusal(code)));
    const lines = [
      decidedCount > 0 &&
        t(`review.decided.${decision}`, { count: decidedCount }),
      skipped.length > 0 &&
        t('review.skipped', {
          count: skipped.length,
          cause: [...causes].join('; '),
        }),
    ];
    showToast(lines.filter(Boolean).join('\n'));
  }

  return { decideItems, isDeciding: isLoading };
}
