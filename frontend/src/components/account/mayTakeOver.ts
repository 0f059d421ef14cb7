import { t } from 'i18next';
import { countUnsent } from '../../services/userData';
import { store } from '../../store';
import { confirm } from '../confirm';

/** Signing in wipes the last person's data, so it asks first if they have anything unsent. */
export async function mayTakeOver(email: string): Promise<boolean> {
  const count = countUnsent();
  if (count === 0 || store.getState().account.user?.email === email) return true;
  return confirm({
    icon: 'cloud-alert-outline',
    title: t('joining:takeOver.question'),
    message: t('joining:takeOver.unsent', { count }),
    confirmLabel: t('joining:takeOver.action'),
    destructive: true,
  });
}
