import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../images/Icon';
import { Banner } from './Banner';

interface RetryBannerProps {
  message: string;
  icon?: IconComponent;
  onRetry(): void;
}

/** Reports a failed request beside content that stays on screen. */
export function RetryBanner({
  onRetry,
  ...bannerProps
}: RetryBannerProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Banner
      {...bannerProps}
      tone="warning"
      actionLabel={t('tryAgain')}
      onPress={onRetry}
    />
  );
}
