import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@respite/core/accounts/auth-api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asAccountEmail } from '../../components/account/fields';
import { StepCard } from '../../components/account/StepCard';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useSubmit } from '../../hooks/useSubmit';
import { api } from '../../services/api';

export function ForgotPassword({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation('joining');
  const form = useForm({
    resolver: zodResolver(authApi.requestReset.body),
    defaultValues: { email },
  });
  const submission = useSubmit(form, (body) => api.call(authApi.requestReset, { body }));

  if (form.formState.isSubmitSuccessful) {
    return (
      <StepCard
        icon="email-check-outline"
        tone="success"
        title={t('forgot.sentTitle')}
        message={t('forgot.sentMessage')}
        onBack={onBack}
      >
        <Button label={t('forgot.return')} onPress={onBack} />
      </StepCard>
    );
  }
  return (
    <StepCard
      icon="lock-reset"
      title={t('forgot.title')}
      message={t('forgot.message')}
      onBack={onBack}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('workEmail')}
        {...asAccountEmail}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('forgot.action')} {...submission} />
    </StepCard>
  );
}
