import { useEffect, useState, type ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { refreshUser, useUser } from '../../services/account';
import { useCreateRecoveryCode } from '../../services/care';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** Gives a recovery code at first use of Support, without standing between anyone and help. */
export function RecoveryOffer(): ReactNode {
  const { privateEmail, hasRecoveryCode } = useUser();
  const { mutate } = useCreateRecoveryCode();
  const due = useOnline() && !privateEmail && !hasRecoveryCode;
  const [checked, setChecked] = useState(false);
  useEffect(() => {
    if (due && checked) mutate();
    // Another device may have been given a code, which a new one would void.
    else if (due) void refreshUser().then(() => setChecked(true));
  }, [due, checked, mutate]);
  return <RecoveryCodeCard />;
}
