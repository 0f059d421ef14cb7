import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Steps } from '../../components/account/StepDots';
import { updateUser, type UserChanges } from '../../services/account';
import { messageOf } from '../../services/errors';
import { syncState, useAppSelector } from '../../store';
import { onboardingMoved } from '../../store/account';

const STEPS = ['goals', 'reminder', 'health'] as const;

interface Onboarding {
  step: (typeof STEPS)[number];
  steps: Steps;
  back: (() => void) | undefined;
  /** Saves what `gather` comes back with, then moves on. */
  answer: (gather: () => Promise<UserChanges>) => void;
  busy: boolean;
  failure: string | undefined;
}

const moveTo = (step: number): Promise<void> => syncState(onboardingMoved(step));

/** Each answer is saved as it is given, and the step with it, so that a kill loses nothing. */
export function useOnboarding(): Onboarding {
  const current = useAppSelector((state) => state.account.onboardingStep);
  const onboarded = current === STEPS.length - 1;
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (gather: () => Promise<UserChanges>) =>
      updateUser({ ...(await gather()), ...(onboarded && { onboarded }) }),
    onSuccess: () => onboarded || moveTo(current + 1),
    onError: undefined,
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || current === 0) return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      void moveTo(current - 1);
      return true;
    });
    return () => backButton.remove();
  }, [current]);

  return {
    step: STEPS[current] ?? 'goals',
    steps: { current, count: STEPS.length },
    back: current > 0 ? () => void moveTo(current - 1) : undefined,
    answer: (gather) => isPending || mutate(gather),
    busy: isPending,
    failure: error ? messageOf(error) : undefined,
  };
}
