import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/app/api/errors';

import { useErrorMessages } from './useErrorMessages';

/**
 * Returns the submit handler of a form that calls the API. A field error of the response is shown
 * at the field of the same name, and any other failure becomes the form's `root` error.
 */
export function useRequestSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendRequest: (values: Values) => Promise<void>,
): () => Promise<void> {
  const { describeRequestError } = useErrorMessages();
  // The keyboard's return key can submit again while the button is disabled.
  const isSubmitting = useRef(false);

  const showError = (error: unknown) => {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    const [field, codes] = fieldErrors.find(([name]) => name in form.getValues()) ?? [];
    if (codes) form.setError(field as Path<Values>, { message: codes[0] });
    else form.setError('root', { message: describeRequestError(error) });
  };

  return async () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit((values) => sendRequest(values).catch(showError))();
    isSubmitting.current = false;
  };
}
