import { Chip, Fieldset, Group, TagsInput, Textarea, TextInput } from '@mantine/core';
import { isMovement } from '@respite/core/catalog/library';
import { AREAS, TRAITS, type Trait } from '@respite/core/catalog/vocabulary';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { choicesOf, optionalInput } from '../inputs';
import type { SessionForm } from './values';

const TRAIT_LABELS: Record<Trait, string> = {
  'no-mat': 'No mat',
  chair: 'On a chair',
  'no-wrists': 'No weight on the wrists',
  'no-kneeling': 'No kneeling',
};

export function GuidanceCard({ form }: { form: SessionForm }): ReactNode {
  const { areas, traits, props } = form.values;
  const chips = (
    legend: string,
    path: string,
    choices: { value: string; label: string }[],
  ): ReactNode => (
    <Fieldset variant="unstyled" legend={legend}>
      <Chip.Group multiple {...form.getInputProps(path)}>
        <Group gap="xs">
          {choices.map(({ value, label }) => (
            <Chip key={value} value={value} variant="light">
              {label}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Fieldset>
  );
  return (
    <Card title="Guidance">
      {(isMovement(form.values) || [...areas, ...traits, ...props].length > 0) && (
        <>
          {chips('Eases tightness in (choose the main area first)', 'areas', choicesOf(AREAS))}
          {chips(
            'Can be done',
            'traits',
            TRAITS.map((value) => ({ value, label: TRAIT_LABELS[value] })),
          )}
          <TagsInput
            label="Props"
            description="Press Enter after each."
            {...form.getInputProps('props')}
          />
        </>
      )}
      <Textarea
        label="Who should take care"
        rows={2}
        resize="vertical"
        {...optionalInput(form, 'caution')}
      />
      <TextInput
        label="Notice"
        description="How it was made, if members should know."
        {...optionalInput(form, 'notice')}
      />
    </Card>
  );
}
