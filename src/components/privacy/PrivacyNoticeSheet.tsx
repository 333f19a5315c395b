import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrgSettings } from '../../redux/api';
import { spacing } from '../../themes';
import { Button } from '../buttons/Button';
import { IconCircle } from '../images/IconCircle';
import { Sheet } from '../sheets/Sheet';
import { Typography } from '../text/Typography';

const topics = [
  { name: 'marks', icon: Clock },
  { name: 'photos', icon: Camera },
  { name: 'retention', icon: Archive },
  { name: 'details', icon: User },
  { name: 'audience', icon: Eye },
  { name: 'excluded', icon: ShieldCheck },
  { name: 'deletion', icon: Trash },
] as const;

interface PrivacyNoticeSheetProps {
  org: Pick<OrgSettings, 'name' | 'photoRetentionDays'>;
  /** Called on each touch, for a station's idle timer. */
  onActivity?(): void;
  onClose(): void;
}

/** What is collected. It makes no request, and must agree with docs/security.md. */
export function PrivacyNoticeSheet({
  org,
  onActivity,
  onClose,
}: PrivacyNoticeSheetProps): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const photoRetention =
    org.photoRetentionDays > 0
      ? t('notice.photosExpire', { count: org.photoRetentionDays })
      : t('notice.photosKept');

  return (
    <Sheet
      title={t('notice.title')}
      description={t('notice.description', { orgName: org.name })}
      onClose={onClose}
    >
      <View style={styles.topics} onTouchStart={onActivity}>
        {topics.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <IconCircle icon={icon} size={40} tone="success" />
            <View style={styles.texts}>
              <Typography role="heading" variant="bodyStrong">
                {t(`notice.${name}.title`)}
              </Typography>
              <Typography variant="caption" color="textSecondary">
                {t(`notice.${name}.text`, { photoRetention })}
              </Typography>
            </View>
          </View>
        ))}
      </View>
      <Button label={t('common:close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topics: { gap: spacing.lg },
  topic: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
