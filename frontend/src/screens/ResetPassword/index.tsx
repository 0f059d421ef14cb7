import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@respite/core/accounts/auth-api';
import { ApiError } from '@respite/core/api/error';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asNewPassword } from '../../components/account/fields';
import { ForgotPassword } from '../../components/account/ForgotPassword';
import { PasswordStrength } from '../../components/account/PasswordStrength';
import { StepCard } from '../../components/account/StepCard';
import { SubmitButton } from '../../components/account/SubmitButton';
import { TextField } from '../../components/TextField';
import { toast } from '../../components/toast';
import { useSubmit } from '../../hooks/useSubmit';
import { goBack, replace, useParams } from '../../navigation/navigate';
import { refreshUser } from '../../services/account';
import { api } from '../../services/api';
import { store } from '../../store';
import { signInOffered } from '../../store/account';

const schema = authApi.confirmReset.body.pick({ password: true });

export default function ResetPassword(): ReactNode {
  const { t } = useTranslation('joining');
  const { token } = useParams<'ResetPassword'>();
  const [spent, setSpent] = useState<string>();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const submission = useSubmit(form, async ({ password }) => {
    try {
      await api.call(authApi.confirmReset, { body: { token, password } });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'link_invalid') return setSpent(token);
      throw error;
    }
    toast.success(t('reset.done'));
    const { standing } = store.getState().account;
    if (standing === 'suspended' || standing === 'removed') return store.dispatch(signInOffered());
    if (standing !== 'signedIn') return replace('SignIn');
    // If the link was for the account that is signed in here, this finds that sign-in ended.
    goBack();
    await refreshUser();
  });
  if (spent === token) return <ForgotPassword cause="spentLink" onBack={goBack} />;
  return (
    <StepCard
      icon="lock-reset"
      title={t('reset.title')}
      message={t('reset.message')}
      onBack={goBack}
    >
      <TextField
        control={form.control}
        name="password"
        label={t('newPassword')}
        {...asNewPassword}
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <PasswordStrength password={form.watch('password')} />
      <SubmitButton label={t('reset.action')} {...submission} />
    </StepCard>
  );
}
