import {useRef, useState} from 'react';
import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';

import {ApiError, isTransientError} from '../api/errors';
import {getErrorMessage, getFieldErrorMessage} from '../i18n/errorMessages';

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** The last failure, unless it is shown beside its fields. */
  errorMessage?: string;
  canRetry: boolean;
}

/** Validates `form` and calls `saveValues`. A failure keeps what was typed. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): Submission {
  const [error, setError] = useState<unknown>();
  const isInFlight = useRef(false);

  function reportFailure(failure: unknown): void {
    const fieldErrors = Object.entries(
      failure instanceof ApiError ? failure.fields : {},
    ).filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, code] of fieldErrors) {
      form.setError(
        name as FieldPath<Values>,
        {message: getFieldErrorMessage(code)},
        {shouldFocus: true},
      );
    }
    if (fieldErrors.length === 0) {
      setError(failure);
    }
  }

  async function submit(): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setError(undefined);
    await form.handleSubmit(values =>
      saveValues(values).catch(reportFailure),
    )();
    isInFlight.current = false;
  }

  return {
    submit,
    isSubmitting: form.formState.isSubmitting,
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    canRetry: isTransientError(error),
  };
}
