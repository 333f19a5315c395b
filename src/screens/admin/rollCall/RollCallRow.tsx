import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/images/Avatar';
import { ChoiceRow } from '../../../components/lists/ChoiceRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useAppDispatch } from '../../../hooks/useStore';
import { usePlatform } from '../../../platform/PlatformContext';
import type { RollCallEntry } from '../../../redux/api';
import { checkToggled } from '../../../redux/slices/checklistSlice';
import { joinDetails } from '../../../utils/joinDetails';

interface RollCallRowProps {
  entry: RollCallEntry;
  siteName: string | undefined;
  checkedAtMs: number | undefined;
}

export const RollCallRow = memo(function RollCallRowContent({
  entry: { employeeId, name, code, clockedInAt },
  siteName,
  checkedAtMs,
}: RollCallRowProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const { formatTime } = useDateFormat();
  const status = checkedAtMs
    ? t('safeAt', { time: formatTime(checkedAtMs) })
    : t('inSince', { time: formatTime(clockedInAt) });

  function toggleCheck(): void {
    haptics.trigger('selection');
    dispatch(checkToggled({ employeeId, nowMs: Date.now() }));
  }

  return (
    <ChoiceRow
      role="checkbox"
      title={name}
      subtitle={joinDetails(siteName ?? code, status)}
      leading={<Avatar name={name} />}
      isSelected={checkedAtMs !== undefined}
      onPress={toggleCheck}
    />
  );
});
