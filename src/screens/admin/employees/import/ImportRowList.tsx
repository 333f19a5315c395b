import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../../components/buttons/Chip';
import { useToast } from '../../../../components/feedback/Toast';
import { SearchResultList } from '../../../../components/lists/SearchResultList';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useCreateSiteMutation,
  type ImportResult,
} from '../../../../redux/api';
import { ImportRowItem } from './ImportRowItem';

type RowFilter = 'all' | 'valid' | 'errors';

/** The rows of a preview under their filter chips. */
export function ImportRowList({
  preview,
}: {
  preview: ImportResult;
}): ReactElement {
  const { t } = useTranslation('import');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [createSite, { isLoading: isCreatingSite }] = useCreateSiteMutation();
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const rowsByFilter = {
    all: preview.rows,
    valid: preview.rows.filter(({ errorCode }) => !errorCode),
    errors: preview.rows.filter(({ errorCode }) => errorCode),
  };
  const filters = (['all', 'valid', 'errors'] as const).filter(
    name => rowsByFilter[name].length > 0,
  );
  // Creating a site can clear the last error.
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';

  async function handleCreateSite(name: string): Promise<void> {
    const { error } = await createSite({ siteRequest: { name } });
    showToast(error ? getErrorMessage(error) : t('siteCreated', { name }));
  }

  return (
    <>
      <ChipRow>
        {filters.map(name => (
          <Chip
            key={name}
            label={t(`filters.${name}`, { count: rowsByFilter[name].length })}
            color={name === 'errors' ? 'danger' : 'text'}
            isSelected={name === filter}
            onPress={() => setChosenFilter(name)}
          />
        ))}
      </ChipRow>
      <SearchResultList
        searchKey={filter}
        data={rowsByFilter[filter]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => (
          <ImportRowItem
            row={item}
            isCreatingSite={isCreatingSite}
            onCreateSite={handleCreateSite}
          />
        )}
      />
    </>
  );
}
