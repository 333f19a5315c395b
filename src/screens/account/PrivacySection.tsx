import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { PrivacyNoticeSheet } from '../../components/privacy/PrivacyNoticeSheet';
import { useAccount } from '../../hooks/useAccount';

/** The privacy notice, above the rows of the user's role. */
export function PrivacySection({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const { org } = useAccount();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  return (
    <Section title={t('title')}>
      <Card isList>
        <ListRow
          title={t('notice.title')}
          icon={Shield}
          onPress={() => setIsNoticeOpen(true)}
        />
        {children}
      </Card>
      {isNoticeOpen && (
        <PrivacyNoticeSheet org={org} onClose={() => setIsNoticeOpen(false)} />
      )}
    </Section>
  );
}
