import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useUpdateOrgMutation } from '../../../redux/api';
import { NameSheet } from '../../../components/sheets/NameSheet';
import { TimeZoneRow } from './TimeZoneRow';

export function OrgSection(): ReactElement {
  const { t } = useTranslation([
    'settings',
    'alerts',
    'apiKeys',
    'webhooks',
    'auth',
  ]);
  const navigation = useNavigation();
  const { org, sites } = useAccount();
  const [updateOrg] = useUpdateOrgMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Section title={t('org.title')}>
      <Card isList>
        <ListRow
          title={t('org.name')}
          icon={Building}
          value={org.name}
          onPress={() => setIsRenaming(true)}
        />
        <TimeZoneRow />
        <ListRow
          title={t('sites.title')}
          icon={MapPin}
          value={String(sites.length)}
          onPress={() => navigation.navigate('Sites')}
        />
        <ListRow
          title={t('admins.title')}
          icon={ShieldCheck}
          onPress={() => navigation.navigate('Admins')}
        />
        <ListRow
          title={t('alerts:title')}
          icon={Bell}
          onPress={() => navigation.navigate('AlertSettings')}
        />
        <ListRow
          title={t('apiKeys:title')}
          icon={KeyRound}
          onPress={() => navigation.navigate('ApiKeys')}
        />
        <ListRow
          title={t('webhooks:title')}
          icon={Webhook}
          onPress={() => navigation.navigate('Webhooks')}
        />
      </Card>
      {isRenaming && (
        <NameSheet
          title={t('org.rename')}
          label={t('auth:createOrg.orgName')}
          initialName={org.name}
          onSave={name => updateOrg({ updateOrgRequest: { name } }).unwrap()}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Section>
  );
}
