import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { useAppLanguage } from '../../../hooks/useAppLanguage';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import {
  useGetAlertSettingsQuery,
  useReplaceAlertSettingsMutation,
} from '../../../redux/api';
import { AlertSettingsForm } from './AlertSettingsForm';

export function AlertSettingsScreen({
  navigation,
}: ScreenProps<'AlertSettings'>): ReactElement {
  const { t } = useTranslation('alerts');
  const getErrorMessage = useErrorMessage();
  const language = useAppLanguage();
  const { data, error, isFetching, refetch } = useGetAlertSettingsQuery();
  const [replaceSettings, save] = useReplaceAlertSettingsMutation();

  function renderContent(): ReactElement {
    // A change replaces all settings, so it must not start from outdated ones.
    if (error && !isFetching) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    }
    if (!data) {
      return <Skeleton cardHeights={[380, 320]} rowCount={0} />;
    }
    const isSaving = save.isLoading || (save.isSuccess && isFetching);
    const settings = isSaving ? save.originalArgs?.alertSettings ?? data : data;
    return (
      <AlertSettingsForm
        settings={settings}
        isDisabled={save.isLoading}
        onChange={changes =>
          replaceSettings({
            alertSettings: { ...settings, ...changes, language },
          })
        }
      />
    );
  }

  return (
    <Screen
      footer={
        save.error && (
          <Banner
            tone="danger"
            message={t('settings.saveFailed', {
              reason: getErrorMessage(save.error),
            })}
          />
        )
      }
    >
      <TitleBar title={t('settings.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
