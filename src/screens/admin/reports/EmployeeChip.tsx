import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/buttons/Chip';
import { EmployeePickerSheet } from '../../../components/sheets/EmployeePickerSheet';
import type { Employee } from '../../../redux/api';

interface EmployeeChipProps {
  employee: Employee | undefined;
  onChange(employee: Employee | undefined): void;
}

export function EmployeeChip({
  employee,
  onChange,
}: EmployeeChipProps): ReactElement {
  const { t } = useTranslation('employees');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={employee?.name ?? t('picker.everyone')}
        isSelected={employee !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EmployeePickerSheet
          selectedId={employee?.id}
          onSelect={onChange}
          onSelectEveryone={() => onChange(undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
