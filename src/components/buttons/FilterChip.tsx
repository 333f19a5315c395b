import { useState, type ReactElement } from 'react';
import { OptionSheet, type Option } from '../sheets/OptionSheet';
import { Chip } from './Chip';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the choice that removes the filter, whose value is undefined. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A chip that shows one filter's value and opens a sheet to change it. */
export function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={
          options.find(option => option.value === value)?.label ?? allLabel
        }
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
