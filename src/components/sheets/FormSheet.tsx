import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface FormSheetProps<Values extends FieldValues>
  extends Omit<
    ConfirmSheetProps,
    'isBusy' | 'isDismissible' | 'errorMessage' | 'onConfirm'
  > {
  form: ValidatedForm<Values>;
}

/** Submits `form`. Once a field has changed, only Cancel discards it. */
export function FormSheet<Values extends FieldValues>({
  form,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={form.isSubmitting}
      isDismissible={!form.isDirty}
      errorMessage={form.submitError}
      onConfirm={form.submit}
    />
  );
}
