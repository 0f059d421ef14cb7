import { useEffect, type ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useUser } from '../../services/account';
import { lacksRecovery, stillLacksRecovery, useCreateRecoveryCode } from '../../services/care';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** Gives a recovery code at first use of Support, without standing between anyone and help. */
export function RecoveryOffer(): ReactNode {
  const user = useUser();
  const { mutate } = useCreateRecoveryCode();
  const due = useOnline() && lacksRecovery(user);
  useEffect(() => {
    if (due) void stillLacksRecovery().then((lacks) => lacks && mutate());
  }, [due, mutate]);
  return <RecoveryCodeCard />;
}
