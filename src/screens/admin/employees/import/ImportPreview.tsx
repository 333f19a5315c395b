import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LeaveGuard } from '../../../../components/app/LeaveGuard';
import { Button } from '../../../../components/buttons/Button';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { ErrorState } from '../../../../components/feedback/ErrorState';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { Icon } from '../../../../components/images/Icon';
import { Card } from '../../../../components/layout/Card';
import { Screen } from '../../../../components/layout/Screen';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { TitleBar } from '../../../../components/layout/TitleBar';
import { ListRow } from '../../../../components/lists/ListRow';
import { Typography } from '../../../../components/text/Typography';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import type { ImportRow } from '../../../../redux/api';
import { useGetImportPreviewQuery } from '../../../../redux/api/importApi';
import type { PickedImport } from '../../../../services/employees/import-files';
import { sizes, spacing } from '../../../../themes';
import { ImportProgress } from './ImportProgress';
import { ImportRowList } from './ImportRowList';
import { useFileErrorMessage } from './useFileErrorMessage';
import { useImportCommit } from './useImportCommit';

interface ImportPreviewProps {
  pickedImport: PickedImport;
  onPickFile(): void;
  onPinsIssued(rows: ImportRow[]): void;
}

export function ImportPreview({
  pickedImport,
  onPickFile,
  onPinsIssued,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { file, isTooLarge, estimatedRowCount } = pickedImport;
  const {
    commitImport,
    isCommitting,
    uploadedFraction,
    error: commitError,
  } = useImportCommit(pickedImport, onPinsIssued);
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useGetImportPreviewQuery(pickedImport, { skip: isTooLarge });
  const fileErrorMessage = useFileErrorMessage(error, isTooLarge);
  const rowCount =
    preview?.rows.length ?? (fileErrorMessage ? undefined : estimatedRowCount);

  function renderBody(): ReactElement {
    if (isCommitting) {
      return <ImportProgress uploadedFraction={uploadedFraction} />;
    }
    if (commitError) {
      return (
        <ScrollContent>
          <EmptyState
            icon={CloudAlert}
            tone="warning"
            title={getErrorMessage(commitError)}
            description={t('commitFailed')}
          />
        </ScrollContent>
      );
    }
    if (fileErrorMessage) {
      return (
        <ScrollContent>
          <EmptyState
            icon={FileX}
            tone="danger"
            title={t('unreadable')}
            description={fileErrorMessage}
          />
        </ScrollContent>
      );
    }
    if (error && !isFetching) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    }
    return preview ? <ImportRowList preview={preview} /> : <Skeleton />;
  }

  function renderFooter(): ReactElement | undefined {
    if (commitError) {
      return (
        <Button
          label={t('common:tryAgain')}
          isBusy={isCommitting}
          onPress={commitImport}
        />
      );
    }
    if (fileErrorMessage) {
      return <Button label={t('pickAnother')} onPress={onPickFile} />;
    }
    if (!preview || error) {
      return undefined;
    }
    const count = preview.accepted;
    return (
      <>
        {preview.rejected > 0 && (
          <Typography variant="caption" color="textSecondary" align="center">
            {t(count > 0 ? 'errorsLeftOut' : 'nothingValid')}
          </Typography>
        )}
        {count > 0 ? (
          <Button
            label={t(isCommitting ? 'committing' : 'commit', { count })}
            isBusy={isCommitting || isFetching}
            onPress={commitImport}
          />
        ) : (
          <Button
            label={t('pickAnother')}
            variant="secondary"
            onPress={onPickFile}
          />
        )}
      </>
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <Card isList style={styles.file}>
        <ListRow
          leading={<Icon icon={FileSpreadsheet} size={26} color="success" />}
          title={file.name}
          subtitle={
            rowCount === undefined
              ? undefined
              : t(preview || error ? 'rowCount' : 'checking', {
                  count: rowCount,
                })
          }
          trailing={
            <Typography variant="label" color="success">
              {t('change')}
            </Typography>
          }
          disabled={isCommitting}
          onPress={onPickFile}
        />
      </Card>
      {renderBody()}
      <LeaveGuard
        isActive={isCommitting}
        title={t('pins.leaveTitle')}
        description={t('pins.leaveDescription')}
        confirmLabel={t('pins.leave')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  file: { marginHorizontal: sizes.gutter, marginBottom: spacing.xs },
});
