import { useEffect, type ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useUser } from '../../services/account';
import { useCreateRecoveryCode } from '../../services/care';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** Gives a recovery code at first use of Support, without standing between anyone and help. */
export function RecoveryOffer(): ReactNode {
  const { privateEmail, hasRecoveryCode } = useUser();
  const { mutate } = useCreateRecoveryCode();
  const due = useOnline() && !privateEmail && !hasRecoveryCode;
  useEffect(() => {
    if (due) mutate();
  }, [due, mutate]);
  return <RecoveryCodeCard />;
}
