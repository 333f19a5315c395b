import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from './FilterChip';
import { useAccount } from '../../hooks/useAccount';

interface SiteChipProps {
  siteId: string | undefined;
  onChange(siteId: string | undefined): void;
}

export function SiteChip({ siteId, onChange }: SiteChipProps): ReactElement {
  const { t } = useTranslation(['employees', 'common']);
  const { sites } = useAccount();
  return (
    <FilterChip
      title={t('fields.site')}
      allLabel={t('common:allSites')}
      options={sites.map(({ id, name }) => ({ value: id, label: name }))}
      value={siteId}
      onChange={onChange}
    />
  );
}
