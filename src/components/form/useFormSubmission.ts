import {useEffect, useEffectEvent, useState} from 'react';
import {type FieldPath, type FieldValues, get, type UseFormReturn} from 'react-hook-form';

import {getErrorMessage, isApiError} from '../../api/apiError';

const SERVER_ERROR_TYPE = 'server';
const INVALID_FIELDS_MESSAGE = 'Some details need another look.';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  hasUnsavedChanges: boolean;
}

interface SubmissionHandlers<Output, Result> {
  /** Rejects with an `ApiError`, as a mutation's `unwrap()` does. */
  sendRequest: (values: Output) => Promise<Result>;
  onSuccess: (result: Result) => void;
  /** Receives the top-level fields that validation or the server refused, to bring one into view. */
  onInvalid?: (fieldNames: string[]) => void;
}

/** React Hook Form revalidates only the edited field, but a start date can correct an end date. */
function useCrossFieldRevalidation<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): void {
  useEffect(() => {
    const subscription = form.watch(() => {
      const fieldNames = Object.entries(form.formState.errors)
        .filter(([, error]) => error?.type !== SERVER_ERROR_TYPE)
        .map(([name]) => name as FieldPath<Values>);
      if (fieldNames.length > 0) {
        form.trigger(fieldNames);
      }
    });
    return subscription.unsubscribe;
  }, [form]);
}

/** Validates and sends a form, and shows the server's errors at their fields. */
export function useFormSubmission<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  {sendRequest, onSuccess, onInvalid}: SubmissionHandlers<Output, Result>,
): FormSubmission {
  const {errors, isDirty, isSubmitting} = form.formState;
  const [success, setSuccess] = useState<{result: Result} | null>(null);
  useCrossFieldRevalidation(form);

  // An effect runs after `DiscardGuard` has seen the saved state, so `onSuccess` can navigate.
  const notifySuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    if (success !== null) {
      notifySuccess(success.result);
    }
  }, [success]);

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(isApiError(error) ? error.fieldErrors : {});
    const isField = (path: string): boolean => get(form.getValues(), path) !== undefined;
    for (const [path, message] of fieldErrors) {
      form.setError(isField(path) ? (path as FieldPath<Values>) : 'root', {
        type: SERVER_ERROR_TYPE,
        message,
      });
    }
    if (fieldErrors.length === 0) {
      form.setError('root', {type: SERVER_ERROR_TYPE, message: getErrorMessage(error)});
    } else {
      onInvalid?.(fieldErrors.map(([path]) => path.replace(/\..*/, '')));
    }
  }

  const submitValidValues = form.handleSubmit(
    async values => {
      try {
        const result = await sendRequest(values);
        form.reset(form.getValues());
        setSuccess({result});
      } catch (error) {
        showError(error);
      }
    },
    fieldErrors => onInvalid?.(Object.keys(fieldErrors)),
  );

  const hasErrors = Object.keys(errors).length > 0;
  return {
    submitForm: () => submitValidValues(),
    isSubmitting,
    errorMessage: errors.root?.message ?? (hasErrors ? INVALID_FIELDS_MESSAGE : undefined),
    hasUnsavedChanges: isDirty,
  };
}
