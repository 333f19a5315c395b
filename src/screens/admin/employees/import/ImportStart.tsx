import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { Card } from '../../../../components/layout/Card';
import { Screen } from '../../../../components/layout/Screen';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { Section } from '../../../../components/layout/Section';
import { TitleBar } from '../../../../components/layout/TitleBar';
import { ListRow } from '../../../../components/lists/ListRow';
import { Typography } from '../../../../components/text/Typography';
import { useAccount } from '../../../../hooks/useAccount';
import type { ImportRow } from '../../../../redux/api';
import { formatTemplate } from '../../../../services/employees/import-files';
import { RecentImports } from './RecentImports';
import { useShareCsv } from './useShareCsv';

const columns = [
  { name: 'code', icon: Hash },
  { name: 'name', icon: User },
  { name: 'email', icon: Mail },
  { name: 'site', icon: MapPin },
] as const;

interface ImportStartProps {
  onPickFile(): void;
  onPinsIssued(rows: ImportRow[]): void;
}

export function ImportStart({
  onPickFile,
  onPinsIssued,
}: ImportStartProps): ReactElement {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { sites } = useAccount();
  const shareCsv = useShareCsv('daymark-employees.csv');

  return (
    <Screen
      footer={
        <Button label={t('start.pick')} icon={FileUp} onPress={onPickFile} />
      }
    >
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <ScrollContent>
        <Typography color="textSecondary">{t('start.description')}</Typography>
        <Section title={t('start.columnsTitle')}>
          <Card isList>
            {columns.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={name}
                subtitle={t(`start.columns.${name}`)}
              />
            ))}
          </Card>
        </Section>
        <Button
          label={t('start.shareTemplate')}
          icon={Share}
          variant="secondary"
          onPress={() =>
            shareCsv(formatTemplate(t('start.exampleName'), sites[0].name))
          }
        />
        <RecentImports onPinsIssued={onPinsIssued} />
      </ScrollContent>
    </Screen>
  );
}
