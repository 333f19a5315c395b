import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { SettingsButton } from '../../../components/buttons/SettingsButton';
import { TopTabs } from '../../../components/buttons/TopTabs';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import type { AdminTabParamList } from '../../../navigation/types';
import { HistoryList } from './history/HistoryList';
import { PhotoGrid } from './photos/PhotoGrid';
import { ReviewList } from './review/ReviewList';

const views = { review: ReviewList, history: HistoryList, photos: PhotoGrid };

export type CorrectionsView = keyof typeof views;

type TabProps = BottomTabScreenProps<AdminTabParamList, 'Corrections'>;

export function CorrectionsScreen(): ReactElement {
  const { t } = useTranslation(['corrections', 'app']);
  const navigation = useNavigation();
  const tabNavigation = useNavigation<TabProps['navigation']>();
  const view = useRoute<TabProps['route']>().params?.view ?? 'review';
  const Content = views[view];

  return (
    <Screen>
      <TitleBar
        title={t('app:tabs.Corrections')}
        subtitle={t('subtitle')}
        actions={
          <>
            <IconButton
              icon={Plus}
              label={t('actions.add')}
              onPress={() =>
                navigation.navigate('CorrectMark', { action: 'add' })
              }
            />
            <SettingsButton />
          </>
        }
      />
      <TopTabs
        tabs={(Object.keys(views) as CorrectionsView[]).map(name => ({
          value: name,
          label: t(`views.${name}`),
        }))}
        selectedValue={view}
        onSelect={name => tabNavigation.setParams({ view: name })}
      />
      <Content />
    </Screen>
  );
}
