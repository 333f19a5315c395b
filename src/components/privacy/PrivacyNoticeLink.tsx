import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrgSettings } from '../../redux/api';
import { Button } from '../buttons/Button';
import { PrivacyNoticeSheet } from './PrivacyNoticeSheet';

interface PrivacyNoticeLinkProps {
  org: OrgSettings;
  /** Called on opening and on each touch, for a station's idle timer. */
  onActivity?(): void;
}

export function PrivacyNoticeLink({
  org,
  onActivity,
}: PrivacyNoticeLinkProps): ReactElement {
  const { t } = useTranslation('privacy');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('title')}
        icon={Shield}
        variant="link"
        onPress={() => {
          onActivity?.();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <PrivacyNoticeSheet
          org={org}
          onActivity={onActivity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
