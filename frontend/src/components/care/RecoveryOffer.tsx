import type { ReactNode } from 'react';
import { useFirstRecoveryCode } from '../../services/care';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** Gives a recovery code at first use of Support, without standing between anyone and help. */
export function RecoveryOffer(): ReactNode {
  useFirstRecoveryCode();
  return <RecoveryCodeCard />;
}
