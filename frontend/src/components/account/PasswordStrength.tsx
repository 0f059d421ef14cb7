import { MIN_PASSWORD_LENGTH } from '@respite/core/accounts/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../Progress';
import { Column } from '../Stack';
import { Text } from '../Text';

const STRONG_LENGTH = 16;
const COLORS = { short: 'secondary', weak: 'warning', good: 'brand', strong: 'success' } as const;

/** Advice only: length is the one rule, and it counts for more than symbols do. */
function strengthOf(password: string): keyof typeof COLORS {
  if (password.length < MIN_PASSWORD_LENGTH) return 'short';
  if (new Set(password).size < 6 || /^\d+$|password|qwerty|12345/i.test(password)) return 'weak';
  return password.length < STRONG_LENGTH ? 'good' : 'strong';
}

export function PasswordStrength({ password }: { password: string }): ReactNode {
  const { t } = useTranslation('joining');
  const strength = strengthOf(password);
  const value = strength === 'weak' ? 0.35 : password.length / STRONG_LENGTH;
  return (
    <Column gap="sm">
      <ProgressBar label={t('strength.label')} value={value} color={COLORS[strength]} height={6} />
      <Text variant="caption" color={COLORS[strength]} aria-live="polite">
        {t(`strength.${strength}`, { minimum: MIN_PASSWORD_LENGTH })}
      </Text>
    </Column>
  );
}
