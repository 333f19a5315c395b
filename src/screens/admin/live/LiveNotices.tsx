import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { useRealtimeStatus } from '../../../hooks/useRealtimeEvent';
import { useGetReviewCountQuery } from '../../../redux/api';
import { useOpenTab } from '../useOpenTab';

interface LiveNoticesProps {
  hasRefreshFailed: boolean;
  onRetry(): void;
}

/** The banners between the counts and the rows. */
export function LiveNotices({
  hasRefreshFailed,
  onRetry,
}: LiveNoticesProps): ReactElement {
  const { t } = useTranslation('live');
  const openTab = useOpenTab();
  const isReconnecting = useRealtimeStatus() === 'reconnecting';
  const reviewCount = useGetReviewCountQuery().data?.count ?? 0;

  return (
    <>
      {isReconnecting && (
        <Banner tone="warning" icon={CloudOff} message={t('reconnecting')} />
      )}
      {hasRefreshFailed && !isReconnecting && (
        <RetryBanner message={t('refreshFailed')} onRetry={onRetry} />
      )}
      {reviewCount > 0 && (
        <Banner
          tone="warning"
          message={t('review', { count: reviewCount })}
          onPress={() =>
            openTab({
              screen: 'Corrections',
              params: { view: 'review' },
            })
          }
        />
      )}
    </>
  );
}
