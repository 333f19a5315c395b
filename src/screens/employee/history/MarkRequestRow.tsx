import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ApprovalStatus, MarkRequest } from '../../../redux/api';
import type { Tone } from '../../../themes';

const statusTones: Record<ApprovalStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export function MarkRequestStatusBadge({
  status,
}: {
  status: ApprovalStatus;
}): ReactElement {
  const { t } = useTranslation('markRequests');
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}

/** A pending or rejected request. An approved one appears as the mark that it added. */
export function MarkRequestRow({
  request,
}: {
  request: MarkRequest;
}): ReactElement {
  const { t } = useTranslation(['markRequests', 'markRow']);
  const { formatTime } = useDateFormat();
  const { type, at, status, reason, rejectionReason } = request;
  return (
    <ListRow
      leading={
        <IconCircle
          icon={status === 'pending' ? Hourglass : X}
          tone={statusTones[status]}
        />
      }
      title={`${t(`markRow:types.${type}`)} · ${formatTime(at)}`}
      subtitle={
        rejectionReason === null
          ? t('waiting', { reason })
          : t('declinedBecause', { reason: rejectionReason })
      }
    />
  );
}
