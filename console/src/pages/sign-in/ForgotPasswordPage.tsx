import { Button, Text, TextInput } from '@mantine/core';
import { authApi } from '@respite/core/accounts/auth-api';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { Form } from '../../components/Form';
import { useSaveForm } from '../../components/useSaveForm';
import { CentredCard } from '../../frame/CentredCard';

export function ForgotPasswordPage(): ReactNode {
  const [sent, setSent] = useState(false);
  const state = useSaveForm({
    schema: authApi.requestReset.body,
    initialValues: { email: '' },
    save: (body) => api.call(authApi.requestReset, { body }),
    onSaved: () => setSent(true),
  });
  return (
    <CentredCard title={sent ? 'Check your mail' : 'Reset your password'}>
      {sent ? (
        <Text role="status">
          If {state.form.values.email} has an account, a link is on its way. It works once, for 30
          minutes.
        </Text>
      ) : (
        <Form state={state} action="Send me a link">
          <TextInput
            label="E-mail"
            type="email"
            autoComplete="username"
            autoFocus
            {...state.form.getInputProps('email')}
          />
        </Form>
      )}
      <Button component={Link} to="/" variant="subtle">
        Back to sign in
      </Button>
    </CentredCard>
  );
}
