import { NativeSelect, NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import { challengeApi, type NewChallenge } from '@respite/core/challenges/api';
import { lengthInDays } from '@respite/core/challenges/rules';
import { addDays, lightFormat } from 'date-fns';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { number } from '../../components/format';
import { FormDialog } from '../../components/FormDialog';
import { useSaveForm } from '../../components/useSaveForm';

/** The goal is typed in `name`, and stored multiplied by `scale`. */
const UNITS = {
  steps: { label: 'Steps', name: 'steps', scale: 1, decimals: 0, suggestedGoal: 196_000 },
  distance_m: { label: 'Distance', name: 'km', scale: 1000, decimals: 1, suggestedGoal: 140 },
};

const fromToday = (days: number): string => lightFormat(addDays(new Date(), days), 'yyyy-MM-dd');

function dailyShare(challenge: NewChallenge): string | undefined {
  const { name, decimals } = UNITS[challenge.metric];
  const share = challenge.goal / lengthInDays(challenge);
  if (!Number.isFinite(share) || share <= 0) return undefined;
  return `About ${number(Number(share.toFixed(decimals)))} ${name} a day.`;
}

export function NewChallengeDialog({ onClose }: { onClose: () => void }): ReactNode {
  const state = useSaveForm<NewChallenge>({
    schema: challengeApi.create.body,
    initialValues: {
      title: '',
      metric: 'steps',
      startDate: fromToday(0),
      endDate: fromToday(27),
      goal: UNITS.steps.suggestedGoal,
    },
    save: (values) =>
      api.call(challengeApi.create, {
        body: { ...values, goal: values.goal * UNITS[values.metric].scale },
      }),
    done: 'The challenge is in the app.',
    onSaved: onClose,
  });
  const { values, getInputProps, watch, setFieldValue } = state.form;
  // A number of steps makes no sense as kilometres.
  watch('metric', ({ value }) => setFieldValue('goal', UNITS[value].suggestedGoal));
  return (
    <FormDialog title="New challenge" action="Create challenge" state={state} onClose={onClose}>
      <TextInput label="Title" data-autofocus {...getInputProps('title')} />
      <NativeSelect
        label="What counts"
        data={Object.entries(UNITS).map(([value, { label }]) => ({ value, label }))}
        {...getInputProps('metric')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="First day" type="date" {...getInputProps('startDate')} />
        <TextInput label="Last day" type="date" {...getInputProps('endDate')} />
      </SimpleGrid>
      <NumberInput
        label={`Goal per person, in ${UNITS[values.metric].name}`}
        description={dailyShare(values)}
        allowDecimal={false}
        allowNegative={false}
        thousandSeparator=","
        hideControls
        {...getInputProps('goal')}
      />
    </FormDialog>
  );
}
