import { zodResolver } from '@hookform/resolvers/zod';
import { meApi } from '@respite/core/accounts/me-api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asEmail, asPassword } from '../../components/account/fields';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Point } from '../../components/Point';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { toast } from '../../components/toast';
import { useSubmit } from '../../hooks/useSubmit';
import { rememberUser, useUser } from '../../services/account';
import { api } from '../../services/api';
import { goBack } from '../../navigation/navigate';

export default function PrivateAddress(): ReactNode {
  const { t } = useTranslation('account');
  const { privateEmail, pendingPrivateEmail } = useUser();
  const form = useForm({
    resolver: zodResolver(meApi.setPrivateEmail.body),
    defaultValues: { email: pendingPrivateEmail ?? '', password: '' },
  });
  const submission = useSubmit(form, async (body) => {
    rememberUser(await api.call(meApi.setPrivateEmail, { body }));
    toast.success(t('privateAddress.sent', { email: body.email }));
    goBack();
  });
  return (
    <Screen
      title={t('privateAddress.title')}
      footer={<SubmitButton label={t('privateAddress.action')} {...submission} />}
    >
      <Card>
        <Point
          icon="email-lock-outline"
          tone="success"
          title={t('privateAddress.whyTitle')}
          text={t('privateAddress.why')}
        />
      </Card>
      {privateEmail && (
        <Notice tone="success" message={t('privateAddress.current', { email: privateEmail })} />
      )}
      {pendingPrivateEmail && (
        <Notice
          icon="email-fast-outline"
          message={t('privateAddress.sent', { email: pendingPrivateEmail })}
        />
      )}
      <Card>
        <TextField
          control={form.control}
          name="email"
          label={t('privateAddress.label')}
          {...asEmail}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={t('password.current')}
          {...asPassword}
          onSubmitEditing={submission.submit}
        />
      </Card>
    </Screen>
  );
}
