import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/feedback/Toast';
import { ReasonField } from '../../../../components/inputs/ReasonField';
import { Card } from '../../../../components/layout/Card';
import { FormScreen } from '../../../../components/layout/FormScreen';
import { MarkRow } from '../../../../components/lists/MarkRow';
import { useValidatedForm } from '../../../../hooks/useValidatedForm';
import type { ScreenProps } from '../../../../navigation/types';
import { useCreateCorrectionMutation } from '../../../../redux/api';
import {
  canPreview,
  createCorrectionRequest,
  createCorrectionSchema,
  getInitialValues,
  type CorrectionValues,
} from '../../../../services/corrections/correction-draft';
import { CorrectionPreview } from './CorrectionPreview';
import { EmployeeField } from './EmployeeField';
import { MarkTimeFields } from '../../../../components/inputs/MarkTimeFields';
import { useReasonSuggestions } from './useReasonSuggestions';

/** Adds a mark, voids one or changes its time, and shows the resulting day first. */
export function CorrectMarkScreen({
  route: { params: draft },
}: ScreenProps<'CorrectMark'>): ReactElement {
  const { action } = draft;
  const { t } = useTranslation('corrections');
  const showToast = useToast();
  const [createCorrection, { isSuccess }] = useCreateCorrectionMutation();
  const form = useValidatedForm<CorrectionValues>({
    schema: createCorrectionSchema(draft),
    defaultValues: getInitialValues(draft),
    errorFields: { already_marked: 'at' },
    onSubmit: saveCorrection,
  });
  const { control } = form;
  const values = form.watch();
  const suggestions = useReasonSuggestions(action, values.type);
  const asksForEmployee = action === 'add' && !draft.employee;

  async function saveCorrection(validValues: CorrectionValues): Promise<void> {
    await createCorrection({
      correctionRequest: {
        ...createCorrectionRequest(draft, validValues),
        reason: validValues.reason,
      },
    }).unwrap();
    showToast(t(`form.saved.${action}`));
  }

  return (
    <FormScreen
      form={form}
      title={t(`actions.${action}`)}
      subtitle={asksForEmployee ? undefined : values.employee?.name}
      submitLabel={t(`form.save.${action}`)}
      isDestructive={action === 'void'}
      isFinished={isSuccess}
    >
      {asksForEmployee && <EmployeeField control={control} />}
      {action !== 'add' && (
        <Card isList>
          <MarkRow mark={draft.mark} />
        </Card>
      )}
      {action !== 'void' && (
        <MarkTimeFields form={form} hasTypeChoice={action === 'add'} />
      )}
      <ReasonField control={control} name="reason" suggestions={suggestions} />
      <CorrectionPreview
        request={
          canPreview(draft, values)
            ? createCorrectionRequest(draft, values)
            : undefined
        }
      />
    </FormScreen>
  );
}
