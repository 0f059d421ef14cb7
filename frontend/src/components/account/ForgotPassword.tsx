import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@respite/core/accounts/auth-api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asAccountEmail } from './fields';
import { StepCard } from './StepCard';
import { SubmitButton } from './SubmitButton';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { useSubmit } from '../../hooks/useSubmit';
import { api } from '../../services/api';

interface Props {
  /** Why a link is being asked for, which chooses the words. */
  cause: 'forgot' | 'spentLink';
  email?: string;
  onBack: () => void;
}

export function ForgotPassword({ cause, email = '', onBack }: Props): ReactNode {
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
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`)}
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
