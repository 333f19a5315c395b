import type { ReviewItem } from '../../../../redux/api';

/** The most items that the server decides in one request. */
export const maxDecisionItemCount = 200;

export function getItemKey({ kind, mark }: ReviewItem): string {
  return `${kind}/${mark.id}`;
}
