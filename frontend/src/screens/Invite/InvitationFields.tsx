import { CODE_LENGTH } from '@respite/core/accounts/invitation-code';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asAccountEmail } from '../../components/account/fields';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { openPhoneApp } from '../../device/phoneApp';
import { replace } from '../../navigation/navigate';
import { CodeBoxes } from './CodeBoxes';
import type { Answers } from './useJoining';

export function InvitationFields({
  form,
  onDone,
}: {
  form: UseFormReturn<Answers>;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation('joining');
  const [cameWithCode] = useState(form.getValues('code').length === CODE_LENGTH);
  return (
    <>
      <CodeBoxes
        control={form.control}
        autoFocus={!cameWithCode}
        onDone={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        label={t('workEmail')}
        {...asAccountEmail}
        autoFocus={cameWithCode}
        enterKeyHint="next"
        onSubmitEditing={onDone}
      />
    </>
  );
}

export function OtherWaysIn({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('joining');
  return (
    <Column gap="none">
      {openPhoneApp && (
        <Button
          variant="text"
          icon="cellphone"
          label={t('invite.openApp')}
          onPress={() => openPhoneApp?.(`invite/${code}`)}
        />
      )}
      <Button variant="quiet" label={t('welcome.signIn')} onPress={() => replace('SignIn')} />
    </Column>
  );
}
