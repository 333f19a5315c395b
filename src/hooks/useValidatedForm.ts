import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../services/http';
import { useErrorMessage } from './useErrorMessage';
import { useServices } from './useServices';

interface ValidatedFormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<Values>;
  /** Receives the values as the schema converts them. Rejects to show an error. */
  onSubmit(values: Values): Promise<unknown>;
  /** The field beside which an API error code is shown, by code. */
  errorFields?: Record<string, Path<Values>>;
}

export interface ValidatedForm<Values extends FieldValues>
  extends UseFormReturn<Values> {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The translated failure of the last submission, unless a field shows it. */
  submitError: string | undefined;
  /** Whether that failure is one that the same values may get past. */
  canRetry: boolean;
}

/** A form whose schema errors and API errors are translated and put beside their fields. */
export function useValidatedForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: ValidatedFormOptions<Values>): ValidatedForm<Values> {
  const { i18n } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { crashReporter } = useServices().platform;
  const [failure, setFailure] = useState<unknown>();
  const form = useForm<Values>({
    defaultValues,
    resolver: joiResolver(schema, {
      abortEarly: false,
      // The `validation` namespace holds joi templates by joi error code.
      messages: i18n.getResourceBundle(i18n.language, 'validation'),
    }),
  });
  const { isSubmitting, isDirty } = form.formState;

  /** Returns whether the form has a field for `error`. */
  function showFieldErrors(error: unknown): boolean {
    if (!isApiError(error)) {
      return false;
    }
    const fieldNames = (
      errorFields[error.code]
        ? [errorFields[error.code]]
        : Object.keys(error.fields ?? {}).filter(name => name in defaultValues)
    ) as Path<Values>[];
    for (const name of fieldNames) {
      const message = getErrorMessage(error, name);
      form.setError(name, { message }, { shouldFocus: true });
    }
    return fieldNames.length > 0;
  }

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (error instanceof Error && !isApiError(error)) {
        crashReporter.captureError(error);
      }
      if (!showFieldErrors(error)) {
        setFailure(error);
      }
    }
  }

  async function submit(): Promise<void> {
    // The keyboard's return key still works while the button is busy.
    if (!isSubmitting) {
      setFailure(undefined);
      await form.handleSubmit(submitValues)();
    }
  }

  return {
    ...form,
    submit,
    isSubmitting,
    isDirty,
    submitError: failure ? getErrorMessage(failure) : undefined,
    canRetry: isApiError(failure) && failure.kind !== 'refused',
  };
}
