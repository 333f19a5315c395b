import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '../../../../components/inputs/ReasonField';
import { FormSheet } from '../../../../components/sheets/FormSheet';
import { useValidatedForm } from '../../../../hooks/useValidatedForm';
import { reasonSchema } from '../../../../utils/fieldSchemas';
import { useReasonSuggestions } from '../form/useReasonSuggestions';
import type { DecisionSheetProps } from './AcceptSheet';
import { useReviewDecision } from './useReviewDecision';
import { VoidsPreview } from './VoidsPreview';

const schema = Joi.object<{ reason: string }>({ reason: reasonSchema });

/** Voids the marks of several items with one reason. */
export function VoidSheet({
  items,
  onDecided,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('corrections');
  const { decideItems } = useReviewDecision('void');
  const suggestions = useReasonSuggestions('void');
  // One mark can be listed twice: for its own flag and for its day's.
  const distinctItems = [
    ...new Map(items.map(item => [item.mark.id, item])).values(),
  ];
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await decideItems(distinctItems, reason);
      onClose();
      onDecided?.();
    },
  });

  return (
    <FormSheet
      form={form}
      isDestructive
      title={t('review.voidSheet.title', { count: distinctItems.length })}
      description={t('review.voidSheet.description')}
      confirmLabel={t('void')}
      onClose={onClose}
    >
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={suggestions}
      />
      <VoidsPreview markIds={distinctItems.map(({ mark }) => mark.id)} />
    </FormSheet>
  );
}
