import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalChoice } from '../../components/account/GoalChoice';
import {
  askToNotify,
  FIRST_SUGGESTION,
  ReminderChoice,
} from '../../components/account/ReminderChoice';
import { StepCard } from '../../components/account/StepCard';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { Point } from '../../components/Point';
import { toast } from '../../components/toast';
import { healthStore } from '../../device/health';
import { connectHealth } from '../../hooks/useHealthConnection';
import { useUser } from '../../services/account';
import { useOnboarding } from './useOnboarding';

export default function Onboarding(): ReactNode {
  const { t } = useTranslation('joining');
  const user = useUser();
  const [goals, setGoals] = useState(user.goals);
  const [time, setTime] = useState(user.reminderTime ?? FIRST_SUGGESTION);
  const { step, steps, back, answer, busy, failure } = useOnboarding();

  const answers = {
    goals: async () => ({ goals }),
    async reminder() {
      await askToNotify();
      return { reminderTime: time };
    },
    async health() {
      if (!healthStore) return {};
      const healthConnected =
        (await connectHealth(healthStore).catch(() => 'unavailable')) === 'granted';
      if (!healthConnected) toast.info(t('health.notConnected'));
      return { healthConnected };
    },
  };
  const nothingToAsk = step === 'health' && !healthStore;

  return (
    <StepCard
      icon={step === 'health' ? 'shoe-print' : undefined}
      title={t(`${step}.title`, { name: user.firstName })}
      message={t(nothingToAsk ? 'health.phoneOnly' : `${step}.message`)}
      steps={steps}
      onBack={back}
    >
      {step === 'goals' && <GoalChoice goals={goals} onChange={setGoals} />}
      {step === 'reminder' && <ReminderChoice time={time} onChange={setTime} />}
      {step === 'health' && (
        <>
          <Point icon="walk" title={t('health.readTitle')} text={t('health.readText')} />
          <Point
            icon="lock-outline"
            tone="success"
            title={t('health.sharedTitle')}
            text={t('health.sharedText')}
          />
        </>
      )}
      <SubmitButton
        label={t(nothingToAsk ? 'health.finish' : `${step}.action`)}
        submit={() => answer(answers[step])}
        busy={busy}
        failure={failure}
      />
      {!nothingToAsk && (
        <Button
          variant="quiet"
          label={t('skip')}
          onPress={() => answer(async () => (step === 'reminder' ? { reminderTime: null } : {}))}
        />
      )}
    </StepCard>
  );
}
