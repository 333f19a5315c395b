import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SecretSheet } from '../../../components/sheets/SecretSheet';

export function SigningSecretSheet(props: {
  secret: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('webhooks');
  return (
    <SecretSheet
      title={t('secret.title')}
      description={t('secret.description')}
      warning={t('secret.warning')}
      {...props}
    />
  );
}
