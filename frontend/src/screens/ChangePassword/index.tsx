import { zodResolver } from '@hookform/resolvers/zod';
import { meApi } from '@respite/core/accounts/me-api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asNewPassword, asPassword } from '../../components/account/fields';
import { PasswordStrength } from '../../components/account/PasswordStrength';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { toast } from '../../components/toast';
import { useSubmit } from '../../hooks/useSubmit';
import { goBack } from '../../navigation/navigate';
import { api } from '../../services/api';

export default function ChangePassword(): ReactNode {
  const { t } = useTranslation(['account', 'joining']);
  const form = useForm({
    resolver: zodResolver(meApi.changePassword.body),
    defaultValues: { password: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (body) => {
    await api.call(meApi.changePassword, { body });
    toast.success(t('password.done'));
    goBack();
  });
  return (
    <Screen
      title={t('password.title')}
      subtitle={t('password.message')}
      footer={<SubmitButton label={t('joining:reset.action')} {...submission} />}
    >
      <Card>
        <TextField
          control={form.control}
          name="password"
          label={t('password.current')}
          {...asPassword}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <TextField
          control={form.control}
          name="newPassword"
          label={t('joining:newPassword')}
          {...asNewPassword}
          onSubmitEditing={submission.submit}
        />
        <PasswordStrength password={form.watch('newPassword')} />
      </Card>
    </Screen>
  );
}
