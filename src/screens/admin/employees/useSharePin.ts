import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { useAccount } from '../../../hooks/useAccount';
import { usePlatform } from '../../../platform/PlatformContext';

export interface IssuedPin {
  name: string;
  code: string;
  temporaryPin: string;
}

/** Returns a function that opens the share sheet on a message for one employee. */
export function useSharePin(): (issuedPin: IssuedPin) => void {
  const { t } = useTranslation('employees');
  const { share } = usePlatform();
  const showToast = useToast();
  const orgName = useAccount().org.name;

  return ({ name, code, temporaryPin }) => {
    share
      .shareText(t('pin.message', { name, code, temporaryPin, orgName }))
      .catch(() => showToast(t('shareFailed')));
  };
}
