import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@respite/core/accounts/auth-api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useSubmit } from '../../hooks/useSubmit';
import { enterAccount } from '../../services/account';
import { api } from '../../services/api';

export default function SignIn(): ReactNode {
  const form = useForm({
    resolver: zodResolver(authApi.login.body),
    defaultValues: { email: '', password: '' },
  });
  const { submit, busy, failure } = useSubmit(form, async (body) =>
    enterAccount(await api.call(authApi.login, { body })),
  );
  return (
    <Screen title="Sign in">
      <TextField control={form.control} name="email" label="E-mail" />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="error" message={failure} />}
      <Button label="Sign in" busy={busy} onPress={submit} />
    </Screen>
  );
}
