import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import { Typography } from '../../../../components/text/Typography';
import type {
  ListMarkRequestsApiArg,
  MarkRequestList,
} from '../../../../redux/api';
import { MarkRequestCard } from './MarkRequestCard';

/** Each card loads its own preview, so only the first page is shown. */
export const pendingRequestsArg: ListMarkRequestsApiArg = {
  status: 'pending',
  limit: 20,
};

export function MarkRequestSection({
  page,
}: {
  page: MarkRequestList;
}): ReactElement {
  const { t } = useTranslation('markRequests');
  return (
    <Section title={t('review.title')}>
      {page.items.map(request => (
        <MarkRequestCard key={request.id} request={request} />
      ))}
      {page.nextCursor && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('review.more')}
        </Typography>
      )}
    </Section>
  );
}
