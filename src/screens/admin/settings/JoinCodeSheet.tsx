import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { CodeCard } from '../../../components/text/CodeCard';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePlatform } from '../../../platform/PlatformContext';
import { useGetOrgQuery, useReplaceJoinCodeMutation } from '../../../redux/api';

interface JoinCodeSheetProps {
  onClose(): void;
}

export function JoinCodeSheet({ onClose }: JoinCodeSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { share } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [isReplacing, setIsReplacing] = useState(false);
  const { data: org, error, isFetching, refetch } = useGetOrgQuery();

  function renderContent(): ReactElement {
    // A cached code may be one that has just been replaced.
    if (error && !isFetching) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    }
    if (!org) {
      return <Skeleton cardHeights={[66, 54]} rowCount={0} />;
    }
    const { name, joinCode } = org;
    return (
      <>
        <CodeCard code={joinCode} />
        <Button
          label={t('common:share')}
          icon={Share}
          isDisabled={isFetching}
          onPress={() =>
            share.shareText(t('joinCode.invitation', { name, joinCode }))
          }
        />
        <Button
          label={t('joinCode.replace')}
          variant="secondary"
          onPress={() => setIsReplacing(true)}
        />
      </>
    );
  }

  return isReplacing ? (
    <ReplaceJoinCodeSheet onClose={() => setIsReplacing(false)} />
  ) : (
    <Sheet
      title={t('joinCode.title')}
      description={t('joinCode.description')}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

function ReplaceJoinCodeSheet({ onClose }: JoinCodeSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const [replaceJoinCode, { isLoading, error }] = useReplaceJoinCodeMutation();

  async function confirmReplacement(): Promise<void> {
    const result = await replaceJoinCode();
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('joinCode.replaceTitle')}
      description={t('joinCode.replaceDescription')}
      confirmLabel={t('joinCode.replace')}
      isDestructive
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={confirmReplacement}
      onClose={onClose}
    />
  );
}
