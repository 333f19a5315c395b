import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../components/inputs/SelectField';
import { EmployeePickerSheet } from '../../../../components/sheets/EmployeePickerSheet';
import type { CorrectionValues } from '../../../../services/corrections/correction-draft';

export function EmployeeField({
  control,
}: {
  control: Control<CorrectionValues>;
}): ReactElement {
  const { t } = useTranslation('corrections');
  const { field, fieldState } = useController({ control, name: 'employee' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t('form.employee')}
        placeholder={t('form.chooseEmployee')}
        icon={User}
        value={field.value?.name}
        error={fieldState.error && t('form.chooseEmployee')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <EmployeePickerSheet
          selectedId={field.value?.id}
          onSelect={({ id, name }) => field.onChange({ id, name })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
