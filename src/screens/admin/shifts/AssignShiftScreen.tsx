import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/Toast';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { useShiftText } from '../../../hooks/useShiftText';
import type { ScreenProps } from '../../../navigation/types';
import { AssignmentSheet } from './AssignmentSheet';
import { EmployeeChecklist } from './EmployeeChecklist';

export function AssignShiftScreen({
  navigation,
  route,
}: ScreenProps<'AssignShift'>): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const showToast = useToast();
  const { describeShift } = useShiftText();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const shift = route.params?.shift;
  const actionLabel = t(shift ? 'assign.submit' : 'assign.clearSubmit', {
    count: selectedIds.size,
  });

  function leaveScreen(): void {
    setIsConfirming(false);
    showToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <Button
          label={actionLabel}
          isDisabled={selectedIds.size === 0}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <TitleBar
        title={
          shift
            ? t('assign.title', { name: shift.name })
            : t('assign.clearTitle')
        }
        subtitle={shift && describeShift(shift)}
        onBack={navigation.goBack}
      />
      <EmployeeChecklist selectedIds={selectedIds} onChange={setSelectedIds} />
      {isConfirming && (
        <AssignmentSheet
          title={actionLabel}
          description={
            shift
              ? t('assign.description', { name: shift.name })
              : t('assign.clearDescription')
          }
          employeeIds={[...selectedIds]}
          initialShift={shift}
          onSaved={leaveScreen}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
