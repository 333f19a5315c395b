import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/feedback/Toast';
import { ReasonField } from '../../../../components/inputs/ReasonField';
import { FormSheet } from '../../../../components/sheets/FormSheet';
import { useValidatedForm } from '../../../../hooks/useValidatedForm';
import {
  useRejectMarkRequestMutation,
  type MarkRequest,
  type MarkRequestRejection,
} from '../../../../redux/api';
import { reasonSchema } from '../../../../utils/fieldSchemas';

const schema = Joi.object<MarkRequestRejection>({ reason: reasonSchema });

interface RejectRequestSheetProps {
  request: MarkRequest;
  onClose(): void;
}

export function RejectRequestSheet({
  request,
  onClose,
}: RejectRequestSheetProps): ReactElement {
  const { t } = useTranslation('markRequests');
  const showToast = useToast();
  const [reject] = useRejectMarkRequestMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: async markRequestRejection => {
      await reject({ id: request.id, markRequestRejection }).unwrap();
      showToast(t('review.declined'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('review.declineTitle')}
      description={t('review.declineDescription', {
        name: request.employeeName,
      })}
      confirmLabel={t('review.declineConfirm')}
      isDestructive
      onClose={onClose}
    >
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={[
          t('review.reasons.wrongTime'),
          t('review.reasons.corrected'),
        ]}
      />
    </FormSheet>
  );
}
