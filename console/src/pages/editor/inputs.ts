import type { UseFormReturnType } from '@mantine/form';
import type { ChangeEvent } from 'react';
import { capitalised } from '../../components/format';

type Inputs = Pick<UseFormReturnType<object>, 'getInputProps'>;

/** For a field that is null when it is left empty. */
export function optionalInput(form: Inputs, path: string): object {
  const props = form.getInputProps(path);
  return {
    ...props,
    value: props.value ?? '',
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) =>
      props.onChange(target.value.trim() ? target.value : null),
  };
}

export const labelOf = (word: string): string =>
  word === 'development' ? 'Personal development' : capitalised(word.replace('-', ' '));

export const choicesOf = (words: readonly string[]): { value: string; label: string }[] =>
  words.map((value) => ({ value, label: labelOf(value) }));
