import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** The gear in the title bar of each administrator's tab. */
export function SettingsButton(): ReactElement {
  const { t } = useTranslation('app');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
