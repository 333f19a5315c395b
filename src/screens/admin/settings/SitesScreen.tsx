import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/images/Icon';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { ListRow } from '../../../components/lists/ListRow';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { NameSheet } from '../../../components/sheets/NameSheet';
import { Typography } from '../../../components/text/Typography';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCreateSiteMutation,
  useLazyGetMeQuery,
  useRenameSiteMutation,
  type Site,
} from '../../../redux/api';

export function SitesScreen({
  navigation,
}: ScreenProps<'Sites'>): ReactElement {
  const { t } = useTranslation('settings');
  const { sites } = useAccount();
  const [loadAccount] = useLazyGetMeQuery();
  const [createSite] = useCreateSiteMutation();
  const [renameSite] = useRenameSiteMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [editedSite, setEditedSite] = useState<Site>();

  return (
    <Screen
      footer={
        <Button
          label={t('sites.add')}
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <TitleBar title={t('sites.title')} onBack={navigation.goBack} />
      <ScrollContent refreshControl={<PullToRefresh onRefresh={loadAccount} />}>
        <Typography color="textSecondary">{t('sites.description')}</Typography>
        <Card isList>
          {sites.map(site => (
            <ListRow
              key={site.id}
              title={site.name}
              icon={MapPin}
              trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
              onPress={() => setEditedSite(site)}
            />
          ))}
        </Card>
      </ScrollContent>
      {isAdding && (
        <NameSheet
          title={t('sites.add')}
          label={t('sites.name')}
          onSave={name => createSite({ siteRequest: { name } }).unwrap()}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedSite && (
        <NameSheet
          title={t('sites.rename')}
          label={t('sites.name')}
          initialName={editedSite.name}
          onSave={name =>
            renameSite({ id: editedSite.id, siteRequest: { name } }).unwrap()
          }
          onClose={() => setEditedSite(undefined)}
        />
      )}
    </Screen>
  );
}
