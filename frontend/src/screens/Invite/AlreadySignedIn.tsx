import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepCard } from '../../components/account/StepCard';
import { useSignOut } from '../../components/account/useSignOut';
import { Button } from '../../components/Button';
import { openAfterSwitch } from '../../navigation/linking';
import { goBack, useParams } from '../../navigation/navigate';

export function AlreadySignedIn({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('joining', { keyPrefix: 'signedIn' });
  const params = useParams<'Invite'>();
  const switchAccount = useSignOut('here', () => openAfterSwitch({ name: 'Invite', params }));
  return (
    <StepCard icon="account-check-outline" title={t('title')} message={t('message', { email })}>
      <Button label={t('stay')} onPress={goBack} />
      <Button variant="text" label={t('switch')} onPress={switchAccount} />
    </StepCard>
  );
}
