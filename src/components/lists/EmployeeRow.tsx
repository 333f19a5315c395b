import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useSiteName } from '../../hooks/useSiteName';
import type { Employee, EmployeeStatus } from '../../redux/api';
import type { Tone } from '../../themes';
import { joinDetails } from '../../utils/joinDetails';
import { Badge } from '../feedback/Badge';
import { Icon } from '../images/Icon';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Avatar } from '../images/Avatar';
import { ListRow } from './ListRow';

const statusTones: Record<EmployeeStatus, Tone> = {
  active: 'success',
  pending: 'warning',
  inactive: 'neutral',
  rejected: 'danger',
};

export function EmployeeStatusBadge({
  status,
}: {
  status: EmployeeStatus;
}): ReactElement {
  const { t } = useTranslation('employees');
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}

interface EmployeeRowProps {
  employee: Employee;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress(employee: Employee): void;
}

export const EmployeeRow = memo(function EmployeeRowContent({
  employee,
  isSelected,
  onPress,
}: EmployeeRowProps): ReactElement {
  const photo = usePhotoSource(employee.photoRef);
  const siteName = useSiteName(employee.siteId);
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      title={employee.name}
      subtitle={joinDetails(employee.code, siteName)}
      leading={<Avatar name={employee.name} photo={photo} />}
      status={
        employee.status !== 'active' && (
          <EmployeeStatusBadge status={employee.status} />
        )
      }
      trailing={
        isSelected ? (
          <Icon icon={CircleCheck} size={22} color="success" />
        ) : null
      }
      onPress={() => onPress(employee)}
    />
  );
});
