import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@respite/core/accounts/auth-api';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asFirstName } from '../../components/account/fields';
import { SubmitButton } from '../../components/account/SubmitButton';
import { MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSubmit } from '../../hooks/useSubmit';
import { updateUser, useUser } from '../../services/account';

const schema = authApi.register.body.pick({ firstName: true });

export function NameRow(): ReactNode {
  const { t } = useTranslation(['joining', 'common']);
  const { firstName } = useUser();
  const [open, setOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(schema), values: { firstName } });
  const submission = useSubmit(form, (changes) => updateUser(changes).then(() => setOpen(false)));
  return (
    <>
      <MenuRow
        icon="account-outline"
        title={t('firstName')}
        detail={firstName}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('steps.name.title')}
        footer={<SubmitButton label={t('common:save')} {...submission} />}
      >
        <TextField
          control={form.control}
          name="firstName"
          label={t('firstName')}
          {...asFirstName}
          onSubmitEditing={submission.submit}
        />
      </Sheet>
    </>
  );
}
