import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useSiteName } from '../../hooks/useSiteName';
import { OptionSheet } from '../sheets/OptionSheet';
import { SelectField } from './SelectField';

interface FormSiteFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Picks one of the organisation's sites for a form's site id. */
export function FormSiteField<Values extends FieldValues>({
  control,
  name,
}: FormSiteFieldProps<Values>): ReactElement {
  const { t } = useTranslation('employees');
  const { sites } = useAccount();
  const { field, fieldState } = useController({ control, name });
  const siteName = useSiteName(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('fields.site')}
        icon={MapPin}
        value={siteName}
        placeholder={t('fields.sitePlaceholder')}
        error={fieldState.error && t('fields.sitePlaceholder')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<string>
          title={t('fields.site')}
          options={sites.map(site => ({ value: site.id, label: site.name }))}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
