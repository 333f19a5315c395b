import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { TitleBar } from '../../../components/layout/TitleBar';
import { useAccount } from '../../../hooks/useAccount';

export function EnrollmentTitleBar(): ReactElement {
  const { t } = useTranslation(['enrollment', 'app']);
  const navigation = useNavigation();
  const { org } = useAccount();
  return (
    <TitleBar
      title={t('title')}
      subtitle={org.name}
      actions={
        <IconButton
          icon={Settings}
          label={t('app:settings')}
          onPress={() => navigation.navigate('UnlinkedProfile')}
        />
      }
    />
  );
}
