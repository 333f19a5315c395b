import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { ListRow } from '../../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useListImportBatchesQuery,
  useReissueImportPinsMutation,
  type ImportRow,
} from '../../../../redux/api';

const batchLimit = 10;

interface RecentImportsProps {
  onPinsIssued(rows: ImportRow[]): void;
}

/** The latest imports, whose PINs can be issued again. */
export function RecentImports({
  onPinsIssued,
}: RecentImportsProps): ReactElement | null {
  const { t } = useTranslation('import');
  const getErrorMessage = useErrorMessage();
  const { formatDateTime } = useDateFormat();
  const { data } = useListImportBatchesQuery({ limit: batchLimit });
  const [reissuePins, { error, isLoading, reset }] =
    useReissueImportPinsMutation();
  const [selectedId, setSelectedId] = useState<string>();
  const batches = data?.items.filter(({ accepted }) => accepted > 0) ?? [];

  async function confirmReissue(id: string): Promise<void> {
    const result = await reissuePins({ id });
    if (result.data) {
      onPinsIssued(result.data.rows);
    }
  }

  if (batches.length === 0) {
    return null;
  }
  return (
    <Section title={t('recent.title')}>
      <Card isList>
        {batches.map(({ id, accepted, createdAt }) => (
          <ListRow
            key={id}
            title={t('recent.employeeCount', { count: accepted })}
            subtitle={formatDateTime(createdAt)}
            trailing={
              <Typography variant="label" color="success">
                {t('recent.action')}
              </Typography>
            }
            onPress={() => {
              reset();
              setSelectedId(id);
            }}
          />
        ))}
      </Card>
      {selectedId && (
        <ConfirmSheet
          isDestructive
          title={t('reissue.title')}
          description={t('reissue.description')}
          confirmLabel={t('reissue.action')}
          isBusy={isLoading}
          errorMessage={error && getErrorMessage(error)}
          onConfirm={() => confirmReissue(selectedId)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Section>
  );
}
