import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import { Banner } from '../feedback/Banner';
import { Button, type ButtonProps } from './Button';

interface SubmitButtonProps<Values extends FieldValues>
  extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  form: ValidatedForm<Values>;
}

/** A screen's footer: the failure of the last submission above the button. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactElement {
  return (
    <>
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button
        {...buttonProps}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
