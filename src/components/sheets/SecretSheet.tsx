import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../themes';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Card } from '../layout/Card';
import { Typography } from '../text/Typography';
import { Sheet } from './Sheet';

interface SecretSheetProps {
  title: string;
  description: string;
  secret: string;
  warning: string;
  onClose(): void;
}

/** The one time that a key or a signing secret is shown. */
export function SecretSheet({
  secret,
  warning,
  ...sheetProps
}: SecretSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const { share } = usePlatform();
  return (
    <Sheet {...sheetProps} isDismissible={false}>
      <Card>
        <Typography selectable variant="label" align="center">
          {secret}
        </Typography>
      </Card>
      <Banner tone="warning" message={warning} />
      <View style={styles.buttons}>
        <Button
          label={t('copyOrShare')}
          icon={Share}
          onPress={() => share.shareText(secret)}
        />
        <Button
          label={t('done')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
