import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useRealtimeStatus } from '../../../hooks/useRealtimeEvent';
import { useGetReviewCountQuery } from '../../../redux/api';

interface LiveNoticesProps {
  hasRefreshFailed: boolean;
  onRetry(): void;
}

/** The banners between the counts and the rows. */
export function LiveNotices({
  hasRefreshFailed,
  onRetry,
}: LiveNoticesProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const navigation = useNavigation();
  const isReconnecting = useRealtimeStatus() === 'reconnecting';
  const reviewCount = useGetReviewCountQuery().data?.count ?? 0;

  return (
    <>
      {isReconnecting && (
        <Banner tone="warning" icon={CloudOff} message={t('reconnecting')} />
      )}
      {hasRefreshFailed && !isReconnecting && (
        <Banner
          tone="warning"
          message={t('refreshFailed')}
          actionLabel={t('common:tryAgain')}
          onPress={onRetry}
        />
      )}
      {reviewCount > 0 && (
        <Banner
          tone="warning"
          message={t('review', { count: reviewCount })}
          onPress={() =>
            navigation.navigate('AdminTabs', {
              screen: 'Corrections',
              params: { view: 'review' },
            })
          }
        />
      )}
    </>
  );
}
