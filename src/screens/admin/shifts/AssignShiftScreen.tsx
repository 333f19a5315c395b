import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/Toast';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShiftText } from '../../../hooks/useShiftText';
import type { ScreenProps } from '../../../navigation/types';
import { EmployeeChecklist } from './EmployeeChecklist';
import { FromDateField } from './FromDateField';
import { useShiftAssignment } from './useShiftAssignment';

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
  const assignment = useShiftAssignment();
  const shift = route.params?.shift;
  const actionLabel = t(shift ? 'assign.submit' : 'assign.clearSubmit', {
    count: selectedIds.size,
  });

  async function saveAndLeave(): Promise<void> {
    if (await assignment.saveAssignment(shift?.id, [...selectedIds])) {
      setIsConfirming(false);
      showToast(t('common:saved'));
      navigation.goBack();
    }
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
        <ConfirmSheet
          title={actionLabel}
          description={
            shift
              ? t('assign.description', { name: shift.name })
              : t('assign.clearDescription')
          }
          confirmLabel={t('common:save')}
          isBusy={assignment.isSaving}
          errorMessage={assignment.errorMessage}
          onConfirm={saveAndLeave}
          onClose={() => setIsConfirming(false)}
        >
          <FromDateField date={assignment.from} onChange={assignment.setFrom} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
