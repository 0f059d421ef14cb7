import { authApi } from '@respite/core/accounts/auth-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepCard } from '../../components/account/StepCard';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { goBack, useParams } from '../../navigation/navigate';
import { refreshUser } from '../../services/account';
import { api } from '../../services/api';
import { messageOf } from '../../services/errors';

/** Waits for a press, so that a mail scanner opening the link confirms nothing. */
export default function VerifyAddress(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { token } = useParams<'VerifyAddress'>();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => api.call(authApi.verifyPrivateEmail, { body: { token } }),
    onSuccess: refreshUser,
    onError: undefined,
  });
  if (isSuccess) {
    return (
      <StepCard
        icon="shield-check-outline"
        tone="success"
        title={t('verify.doneTitle')}
        message={t('verify.doneMessage')}
      >
        <Button label={t('common:continue')} onPress={goBack} />
      </StepCard>
    );
  }
  return (
    <StepCard
      icon="email-lock-outline"
      title={t('verify.title')}
      message={t('verify.message')}
      onBack={goBack}
    >
      <SubmitButton
        label={t('verify.action')}
        submit={() => mutate()}
        busy={isPending}
        failure={error ? messageOf(error) : undefined}
      />
    </StepCard>
  );
}
