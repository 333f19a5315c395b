import Joi from 'joi';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { DigitsField } from '../../components/inputs/DigitsField';

/** For a field that repeats the form's `pin`. */
export const repeatedPinSchema = Joi.string()
  .custom((value: string, helpers) =>
    value === helpers.state.ancestors[0].pin
      ? value
      : helpers.error('pin.mismatch'),
  )
  .required();

interface PinFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A secret `DigitsField` bound to one field of a form. */
export function PinField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: PinFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DigitsField
      {...frameProps}
      ref={field.ref}
      isSecret
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
