import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { deviceStateTones, type DeviceState } from './deviceState';

export function DeviceStateBadge({
  state,
}: {
  state: DeviceState;
}): ReactElement {
  const { t } = useTranslation('devices');
  return <Badge label={t(`state.${state}`)} tone={deviceStateTones[state]} />;
}
