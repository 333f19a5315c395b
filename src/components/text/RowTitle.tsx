import type { ReactElement } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Typography, type TypographyProps } from './Typography';

/** The name in a row or a card. Large text gets more lines, so that it shows about as many words. */
export function RowTitle(props: TypographyProps): ReactElement {
  const maxLineCount = useIsLargeText() ? 4 : 2;
  return (
    <Typography variant="bodyStrong" numberOfLines={maxLineCount} {...props} />
  );
}
