import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  LANGUAGES,
  MAX_BIO_LENGTH,
  profileInput,
  SPECIALTIES,
  type Profile,
} from '@respite/core/booking/psychologist-api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipChoices } from '../../components/booking/ChipChoices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { toast } from '../../components/toast';
import { useSubmit } from '../../hooks/useSubmit';
import { saveProfile } from '../../services/psychologists';
import { PhotoCard } from './PhotoCard';

export function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['psychologist', 'booking', 'common']);
  const { id, photoUrl, ...values } = profile;
  const form = useForm({
    resolver: zodResolver(profileInput),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, setValue, watch } = form;
  const { submit, busy, failure } = useSubmit(form, async (input) => {
    await saveProfile(input);
    form.reset(input, { keepDirtyValues: false });
    toast.success(t('saved'));
  });

  const navigation = useNavigation();
  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const sure = await confirm({
      icon: 'pencil-off-outline',
      title: t('profile.discardTitle'),
      message: t('profile.discardMessage'),
      confirmLabel: t('profile.discard'),
      cancelLabel: t('profile.keepEditing'),
      destructive: true,
    });
    if (sure) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
      footer={
        <>
          {failure && <Notice tone="error" message={failure} />}
          <Button label={t('common:save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <PhotoCard profile={profile} />
      <Card>
        <TextField control={control} name="displayName" label={t('profile.name')} />
        <TextField
          control={control}
          name="bio"
          multiline
          style={{ minHeight: 168 }}
          label={t('profile.bio')}
          hint={t('profile.bioHint', { length: watch('bio').length, limit: MAX_BIO_LENGTH })}
        />
      </Card>
      <Card>
        <ChipChoices
          label={t('profile.specialties')}
          values={SPECIALTIES}
          labelOf={(specialty) => t(`booking:specialties.${specialty}`)}
          chosen={watch('specialties')}
          onChange={(chosen) => setValue('specialties', chosen, { shouldDirty: true })}
        />
        <ChipChoices
          label={t('profile.languages')}
          values={LANGUAGES}
          labelOf={(language) => t(`booking:languages.${language}`)}
          chosen={watch('languages')}
          onChange={(chosen) => setValue('languages', chosen, { shouldDirty: true })}
        />
      </Card>
    </Screen>
  );
}
