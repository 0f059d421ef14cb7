import { Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { authApi } from '@respite/core/accounts/auth-api';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { storeTokens } from '../../api/session';
import { Form } from '../../components/Form';
import { useSaveForm } from '../../components/useSaveForm';
import { CentredCard } from '../../frame/CentredCard';

export function SignInPage(): ReactNode {
  const state = useSaveForm({
    schema: authApi.login.body,
    initialValues: { email: '', password: '' },
    async save(body) {
      const { accessToken, refreshToken } = await api.call(authApi.login, { body });
      storeTokens({ accessToken, refreshToken });
    },
  });
  return (
    <CentredCard title="Sign in to the console">
      <Text c="dimmed" mt={-12}>
        For company admins, editors and operators.
      </Text>
      <Form state={state} action="Sign in">
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
          {...state.form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          {...state.form.getInputProps('password')}
        />
      </Form>
      <Button component={Link} to="/forgot-password" variant="subtle">
        Forgot password?
      </Button>
    </CentredCard>
  );
}
