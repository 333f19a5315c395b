import type { ReactElement } from 'react';
import { Card } from '../layout/Card';
import { ChoiceRow } from '../lists/ChoiceRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one of a short list of options, then closes. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card isList role="radiogroup">
        {options.map(({ value, label, description }) => (
          <ChoiceRow
            key={String(value)}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
