import { zodResolver } from '@hookform/resolvers/zod';
import { meApi } from '@respite/core/accounts/me-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSubmit } from '../../hooks/useSubmit';
import { api } from '../../services/api';
import { careReopened } from '../../services/care';
import { space } from '../../theme';
import { SubmitButton } from '../account/SubmitButton';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { EmergencyLink } from '../emergency/EmergencyLink';
import { EmptyState } from '../EmptyState';
import { TextField } from '../TextField';

export function SealedCare(): ReactNode {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(meApi.unsealCare.body),
    defaultValues: { code: '' },
  });
  const submission = useSubmit(form, (body) =>
    api.call(meApi.unsealCare, { body }).then(careReopened),
  );
  const restart = useMutation({
    mutationFn: () => api.call(meApi.restartCare),
    onSuccess: careReopened,
  });

  async function startAfresh() {
    const question = {
      title: t('sealed.restartQuestion'),
      message: t('sealed.restartMessage'),
      confirmLabel: t('sealed.restart'),
    };
    if (await confirm({ icon: 'eraser', destructive: true, ...question })) restart.mutate();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.md, paddingHorizontal: space.lg }}
    >
      <EmptyState
        icon="shield-lock-outline"
        title={t('sealed.title')}
        message={t('sealed.message')}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('recovery.title')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('sealed.action')} {...submission} />
      <Button
        variant="text"
        label={t('sealed.lost')}
        busy={restart.isPending}
        onPress={startAfresh}
      />
      <EmergencyLink />
    </ScrollView>
  );
}
