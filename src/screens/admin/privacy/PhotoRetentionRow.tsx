import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useUpdateOrgMutation } from '../../../redux/api';

/** The API's value for no time limit. */
const unlimitedDays = 0;
const daysPerYear = 365;
const optionDays = [unlimitedDays, 2 * daysPerYear, daysPerYear, 180, 90, 30];

function isShorter(days: number, currentDays: number): boolean {
  return (
    days !== unlimitedDays &&
    (currentDays === unlimitedDays || days < currentDays)
  );
}

export function PhotoRetentionRow(): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const currentDays = useAccount().org.photoRetentionDays;
  const [updateOrg, { isLoading, error, reset }] = useUpdateOrgMutation();
  const [isPicking, setIsPicking] = useState(false);
  const [shorterDays, setShorterDays] = useState<number>();

  function formatRetention(days: number): string {
    if (days === unlimitedDays) {
      return t('retention.unlimited');
    }
    return days % daysPerYear === 0
      ? t('retention.years', { count: days / daysPerYear })
      : t('retention.days', { count: days });
  }

  async function saveRetention(photoRetentionDays: number): Promise<void> {
    const result = await updateOrg({
      updateOrgRequest: { photoRetentionDays },
    });
    if (!result.error) {
      setShorterDays(undefined);
      showToast(t('common:saved'));
    }
  }

  function selectRetention(days: number): void {
    reset();
    if (isShorter(days, currentDays)) {
      setShorterDays(days);
    } else if (days !== currentDays) {
      void saveRetention(days);
    }
  }

  return (
    <>
      <ListRow
        title={t('retention.title')}
        subtitle={
          error && t('retention.failed', { reason: getErrorMessage(error) })
        }
        icon={Images}
        color={error ? 'danger' : 'text'}
        value={formatRetention(currentDays)}
        disabled={isLoading}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={t('retention.optionsTitle')}
          options={optionDays.map(value => ({
            value,
            label: formatRetention(value),
          }))}
          selectedValue={currentDays}
          onSelect={selectRetention}
          onClose={() => setIsPicking(false)}
        />
      )}
      {shorterDays !== undefined && (
        <ConfirmSheet
          title={t('retention.confirmTitle', { count: shorterDays })}
          description={t('retention.confirmDescription')}
          confirmLabel={t('retention.confirm')}
          isDestructive
          isBusy={isLoading}
          errorMessage={error && getErrorMessage(error)}
          onConfirm={() => saveRetention(shorterDays)}
          onClose={() => setShorterDays(undefined)}
        />
      )}
    </>
  );
}
