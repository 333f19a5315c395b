import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { ReasonField } from '../../../components/inputs/ReasonField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useCreateMarkRequestMutation,
  type ReportRow,
} from '../../../redux/api';
import {
  createCorrectionSchema,
  getInitialValues,
  type CorrectionDraft,
  type CorrectionValues,
} from '../../../services/corrections/correction-draft';
import { MarkTimeFields } from '../../../components/inputs/MarkTimeFields';
import { proposeNextMark } from '../../../services/corrections/propose-next-mark';
import { useAttendance } from '../AttendanceProvider';

interface MarkRequestSheetProps {
  workDate: string;
  /** Undefined for a day without marks. */
  day: ReportRow | undefined;
  onClose(): void;
}

/** Whether a finished day ends with an IN. */
export function isMissingOut(day: ReportRow | undefined): boolean {
  return day?.intervals.at(-1)?.out === null && !day.stillIn;
}

/** Asks an administrator for a missing mark, with the fields of the correction that approval makes. */
export function MarkRequestSheet({
  workDate,
  day,
  onClose,
}: MarkRequestSheetProps): ReactElement {
  const { t } = useTranslation('markRequests');
  const showToast = useToast();
  const { formatLongDate } = useDateFormat();
  const { org } = useAccount();
  const { employee } = useAttendance();
  const [createRequest] = useCreateMarkRequestMutation();
  const draft: CorrectionDraft = {
    action: 'add',
    employee,
    ...proposeNextMark(
      { workDate, intervals: day?.intervals ?? [] },
      org,
      new Date(),
    ),
  };
  const form = useValidatedForm<CorrectionValues>({
    schema: createCorrectionSchema(draft),
    defaultValues: getInitialValues(draft),
    errorFields: { already_marked: 'at', mark_already_requested: 'at' },
    onSubmit: async ({ type, at, reason }) => {
      await createRequest({ newMarkRequest: { type, at, reason } }).unwrap();
      showToast(t('sheet.sent'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(isMissingOut(day) ? 'forgotOut' : 'ask')}
      description={t('sheet.description', { date: formatLongDate(workDate) })}
      confirmLabel={t('sheet.send')}
      onClose={onClose}
    >
      <MarkTimeFields form={form} hasTypeChoice />
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={[
          t('sheet.reasons.forgot'),
          t('sheet.reasons.station'),
          t('sheet.reasons.offSite'),
        ]}
      />
    </FormSheet>
  );
}
