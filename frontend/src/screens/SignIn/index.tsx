import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { authApi } from '@respite/core/accounts/auth-api';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asAccountEmail, asPassword } from '../../components/account/fields';
import { ForgotPassword } from '../../components/account/ForgotPassword';
import { mayTakeOver } from '../../components/account/mayTakeOver';
import { StepCard } from '../../components/account/StepCard';
import { SubmitButton } from '../../components/account/SubmitButton';
import { useSignOut } from '../../components/account/useSignOut';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useSubmit } from '../../hooks/useSubmit';
import { goBack } from '../../navigation/navigate';
import { enterAccount } from '../../services/account';
import { api } from '../../services/api';
import { useAppSelector } from '../../store';

export default function SignIn(): ReactNode {
  const { t } = useTranslation('joining');
  const returning = useAppSelector((state) => state.account.user);
  const [forgot, setForgot] = useState(false);
  usePreventRemove(forgot, () => setForgot(false));
  const signOut = useSignOut('here', goBack);
  const form = useForm({
    resolver: zodResolver(authApi.login.body),
    defaultValues: { email: returning?.email ?? '', password: '' },
  });
  const submission = useSubmit(form, async (body) => {
    if (await mayTakeOver(body.email)) await enterAccount(await api.call(authApi.login, { body }));
  });

  if (forgot)
    return (
      <ForgotPassword
        cause="forgot"
        email={form.getValues('email')}
        onBack={() => setForgot(false)}
      />
    );
  return (
    <StepCard
      icon="weather-sunset"
      title={t('signIn.title')}
      message={t(returning ? 'signIn.expired' : 'signIn.message')}
      onBack={goBack}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('workEmail')}
        {...asAccountEmail}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('password')}
        {...asPassword}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('signIn.action')} {...submission} />
      <Column gap="none">
        <Button variant="text" label={t('signIn.forgot')} onPress={() => setForgot(true)} />
        {returning && <Button variant="quiet" label={t('signIn.leave')} onPress={signOut} />}
      </Column>
    </StepCard>
  );
}
