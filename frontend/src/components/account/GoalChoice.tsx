import { GOALS, type Goal } from '@respite/core/accounts/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../ChoiceRow';
import type { IconName } from '../Icon';
import { Column } from '../Stack';

const ICONS: Record<Goal, IconName> = {
  sleep: 'weather-night',
  stress: 'leaf',
  focus: 'target',
  fitness: 'run',
  'self-growth': 'sprout-outline',
};

export function GoalChoice({
  goals,
  onChange,
}: {
  goals: Goal[];
  onChange: (goals: Goal[]) => void;
}): ReactNode {
  const { t } = useTranslation('joining');
  return (
    <Column gap="sm">
      {GOALS.map((goal) => (
        <ChoiceRow
          key={goal}
          icon={ICONS[goal]}
          label={t(`goals.${goal}`)}
          selected={goals.includes(goal)}
          onPress={() => onChange(GOALS.filter((each) => goals.includes(each) !== (each === goal)))}
        />
      ))}
    </Column>
  );
}
