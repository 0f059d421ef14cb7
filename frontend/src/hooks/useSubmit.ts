import { ApiError } from '@respite/core/api/error';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { messageOf } from '../services/errors';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure: string | undefined;
}

/** Sends a valid form. A refusal is shown beside the field that it names, and nothing is cleared. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): Submission {
  const { isSubmitting, errors } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const place = field && field in form.getValues() ? (field as FieldPath<Values>) : 'root';
      form.setError(place, { message: messageOf(error) }, { shouldFocus: true });
    }
  });
  return {
    submit: () => void (isSubmitting || submit()),
    busy: isSubmitting,
    failure: errors.root?.message,
  };
}
