import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../images/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={22}
          color={isSelected ? 'success' : 'statusOut'}
        />
      }
      {...rowProps}
    />
  );
}
