import { COMPANY_UNAVAILABLE } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { StepCard } from '../../components/account/StepCard';
import { useSignOut } from '../../components/account/useSignOut';
import { Button } from '../../components/Button';
import { EmergencyLink } from '../../components/emergency/EmergencyLink';
import { Column } from '../../components/Stack';
import { serverUrl } from '../../device/config';
import { api } from '../../services/api';
import { store, useAppSelector } from '../../store';
import { signedIn, signInOffered } from '../../store/account';

async function regainAccess(signal?: AbortSignal): Promise<null> {
  store.dispatch(signedIn(await api.call(meApi.get, { signal })));
  return null;
}

/** For a suspended company, a removed account, and the roles that work in the console. */
export default function NoAccess(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { standing, user } = useAppSelector((state) => state.account);
  const signOut = useSignOut('here');
  const retry = useMutation({ mutationFn: () => regainAccess() });
  // A suspension is saved on the device, and may have ended or become a removal since.
  useQuery({
    queryKey: ['access'],
    queryFn: ({ signal }) => regainAccess(signal),
    enabled: standing === 'suspended',
    staleTime: 0,
    retry: false,
  });
  const leave = <Button variant="text" label={t('signOut.here.title')} onPress={signOut} />;
  const leaveOrGetHelp = (
    <Column gap="none">
      {leave}
      <EmergencyLink />
    </Column>
  );

  if (standing === 'suspended') {
    return (
      <StepCard
        icon="pause"
        tone="warning"
        title={COMPANY_UNAVAILABLE}
        message={t('noAccess.suspended')}
      >
        <Button label={t('common:retry')} busy={retry.isPending} onPress={() => retry.mutate()} />
        {leaveOrGetHelp}
      </StepCard>
    );
  }
  if (standing === 'removed') {
    return (
      <StepCard
        icon="door-closed"
        tone="warning"
        title={t('noAccess.removedTitle')}
        message={t(user?.role === 'member' ? 'noAccess.removed' : 'noAccess.removedStaff')}
      >
        <Button label={t('noAccess.signInAgain')} onPress={() => store.dispatch(signInOffered())} />
        {leaveOrGetHelp}
      </StepCard>
    );
  }
  return (
    <StepCard
      icon="monitor-dashboard"
      title={t('noAccess.consoleTitle')}
      message={t('noAccess.console')}
    >
      <Button
        label={t('noAccess.openConsole')}
        onPress={() => Linking.openURL(`${serverUrl}/console`)}
      />
      {leave}
    </StepCard>
  );
}
