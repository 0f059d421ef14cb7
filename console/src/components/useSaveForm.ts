import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { ApiError } from '@respite/core/api/error';
import { useMutation } from '@tanstack/react-query';
import type { SubmitEventHandler } from 'react';
import type * as z from 'zod';
import { changed } from '../api/hooks';

export interface SaveOptions<Values> {
  /** The route's own schema, so that each rule is declared once. */
  schema: z.ZodType;
  initialValues: Values;
  save: (values: Values) => Promise<unknown>;
  /** The toast after saving. */
  done?: string;
  onSaved?: () => void;
}

export interface SaveForm<Values> {
  form: UseFormReturnType<Values>;
  onSubmit: SubmitEventHandler<HTMLFormElement>;
  saving: boolean;
  /** A failure that belongs to no one field. */
  error: Error | null;
}

export function useSaveForm<Values extends object>(options: SaveOptions<Values>): SaveForm<Values> {
  const { schema, initialValues, save, done, onSaved } = options;
  const form = useForm<Values>({ initialValues, validate: schemaResolver(schema, { sync: true }) });
  const focus = (field = ''): void => form.getInputNode(field)?.focus();
  const fieldOf = (error: Error | null): string | undefined =>
    error instanceof ApiError && error.field && form.getInputNode(error.field)
      ? error.field
      : undefined;

  const saving = useMutation({
    mutationFn: save,
    async onSuccess() {
      form.resetDirty();
      await changed(done);
      onSaved?.();
    },
    onError(error) {
      const field = fieldOf(error);
      if (field) form.setFieldError(field, error.message);
      focus(field);
    },
  });

  return {
    form,
    onSubmit: form.onSubmit(
      (values) => saving.mutate(values),
      (errors) => focus(Object.keys(errors)[0]),
    ),
    saving: saving.isPending,
    error: fieldOf(saving.error) ? null : saving.error,
  };
}
