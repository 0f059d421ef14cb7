import type { ComponentProps, ReactNode } from 'react';
import type { Submission } from '../../hooks/useSubmit';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = Submission & Pick<ComponentProps<typeof Button>, 'label' | 'variant'>;

/** A form's main button, under the reason why the last try failed. */
export function SubmitButton({ submit, busy, failure, ...button }: Props): ReactNode {
  return (
    <>
      {failure && <Notice tone="error" message={failure} />}
      <Button {...button} busy={busy} onPress={submit} />
    </>
  );
}
