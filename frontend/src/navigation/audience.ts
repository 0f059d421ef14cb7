import type { RootState } from '../store';
import { TABS } from './routes';
import type { Audience, TabName } from './types';

export function audienceOf({ account: { standing, user } }: RootState): Audience {
  if (!user || standing === 'expired') return 'visitor';
  if (standing !== 'signedIn') return 'outsider';
  if (user.role === 'member') return user.onboarded ? 'member' : 'newcomer';
  return user.role === 'therapist' || user.role === 'psychologist' ? user.role : 'outsider';
}

/** A screen shared by two roles names one tab; the role without that tab uses its first. */
export function tabFor(audience: Audience, wanted: TabName | undefined): TabName | undefined {
  const tabs = TABS[audience];
  return wanted && (tabs?.includes(wanted) ? wanted : tabs?.[0]);
}
