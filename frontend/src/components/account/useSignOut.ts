import { authApi } from '@respite/core/accounts/auth-api';
import { useTranslation } from 'react-i18next';
import { leaveAccount, signOut } from '../../services/account';
import { api } from '../../services/api';
import { messageOf } from '../../services/errors';
import { countUnsent } from '../../services/userData';
import { store } from '../../store';
import { confirm } from '../confirm';
import { toast } from '../toast';

/** Asks first, and says what has not been sent or saved and would be lost. */
export function useSignOut(scope: 'here' | 'everywhere', onAgreed?: () => void): () => void {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  async function askAndLeave() {
    const count = countUnsent();
    const { standing, unsavedRecoveryCode } = store.getState().account;
    // Whoever holds a phone whose sign-in has ended has not shown that the code is theirs.
    const code = standing !== 'expired' && unsavedRecoveryCode;
    const warnings = [count > 0 && t('unsent', { count }), code && t('unsavedCode', { code })];
    const agreed = await confirm({
      icon: count > 0 ? 'cloud-alert-outline' : 'logout',
      title: t(`${scope}.question`),
      message: [...warnings, t(`${scope}.message`)].filter(Boolean).join('\n\n'),
      confirmLabel: t(`${scope}.title`),
      destructive: count > 0,
    });
    if (!agreed) return;
    onAgreed?.();
    if (scope === 'here') return signOut();
    // This one must reach the server, or the other devices would stay signed in unnoticed.
    await leaveAccount(() => api.call(authApi.logout, { body: { everywhere: true } }));
  }
  return () => void askAndLeave().catch((error: unknown) => toast.error(messageOf(error)));
}
