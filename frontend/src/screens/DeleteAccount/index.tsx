import { zodResolver } from '@hookform/resolvers/zod';
import { meApi } from '@respite/core/accounts/me-api';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asPassword } from '../../components/account/fields';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Point } from '../../components/Point';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { toast } from '../../components/toast';
import { useSubmit } from '../../hooks/useSubmit';
import { goBack } from '../../navigation/navigate';
import { leaveAccount, useUser } from '../../services/account';
import { api } from '../../services/api';
import { space } from '../../theme';

export default function DeleteAccount(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const isMember = useUser().role === 'member';
  const [asking, setAsking] = useState(false);
  const form = useForm({
    resolver: zodResolver(meApi.delete.body),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, async (body) => {
    await leaveAccount(() => api.call(meApi.delete, { body }));
    toast.info(t('done'));
  });
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button variant="danger" label={t('proceed')} onPress={() => setAsking(true)} />
          <Button variant="text" label={t('keep')} onPress={goBack} />
        </>
      }
    >
      <Card style={{ gap: space.xl }}>
        <Point icon="door-closed" tone="error" title={t('nowTitle')} text={t('now')} />
        <Point icon="eraser" tone="error" title={t('dataTitle')} text={t('data')} />
        {isMember && (
          <Point
            icon="eye-off-outline"
            tone="success"
            title={t('employerTitle')}
            text={t('employer')}
          />
        )}
      </Card>
      <Sheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('question')}
        footer={<SubmitButton variant="danger" label={t('action')} {...submission} />}
      >
        <TextField
          control={form.control}
          name="password"
          label={t('password')}
          {...asPassword}
          onSubmitEditing={submission.submit}
        />
      </Sheet>
    </Screen>
  );
}
