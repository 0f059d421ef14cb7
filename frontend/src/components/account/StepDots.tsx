import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { Row } from '../Stack';

export interface Steps {
  /** From 0. */
  current: number;
  count: number;
}

export function StepDots({ current, count }: Steps): ReactNode {
  const { t } = useTranslation('joining');
  const backgroundColor = useTheme().colors.white;
  const transitionDuration = useReducedMotion() ? 0 : 250;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('step', { number: current + 1, total: count })}
      gap="sm"
    >
      {Array.from({ length: count }, (_, step) => (
        <Animated.View
          key={step}
          style={{
            width: step === current ? 28 : 8,
            height: 8,
            borderRadius: 4,
            backgroundColor,
            opacity: step > current ? 0.4 : 1,
            transitionProperty: ['width', 'opacity'],
            transitionDuration,
          }}
        />
      ))}
    </Row>
  );
}
