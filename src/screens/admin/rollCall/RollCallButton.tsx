import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';

export function RollCallButton(): ReactElement {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ClipboardCheck}
      label={t('title')}
      onPress={() => navigation.navigate('RollCall')}
    />
  );
}
