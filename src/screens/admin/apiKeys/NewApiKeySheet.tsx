import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Sheet } from '../../../components/sheets/Sheet';
import { Typography } from '../../../components/text/Typography';
import { usePlatform } from '../../../platform/PlatformContext';
import type { CreatedApiKey } from '../../../redux/api';
import { spacing } from '../../../themes';

interface NewApiKeySheetProps {
  createdKey: CreatedApiKey;
  onClose(): void;
}

/** The one time that a key's full text is shown. */
export function NewApiKeySheet({
  createdKey,
  onClose,
}: NewApiKeySheetProps): ReactElement {
  const { t } = useTranslation(['apiKeys', 'common']);
  const { share } = usePlatform();
  return (
    <Sheet
      title={t('created.title')}
      description={createdKey.label}
      onClose={onClose}
    >
      <Card>
        <Typography selectable variant="label" align="center">
          {createdKey.key}
        </Typography>
      </Card>
      <Banner tone="warning" message={t('created.warning')} />
      <View style={styles.buttons}>
        <Button
          label={t('created.share')}
          icon={Share}
          onPress={() => share.shareText(createdKey.key)}
        />
        <Button
          label={t('common:done')}
          variant="secondary"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
