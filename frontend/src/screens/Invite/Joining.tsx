import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployerView } from '../../components/account/EmployerView';
import { asFirstName, asNewPassword } from '../../components/account/fields';
import { PasswordStrength } from '../../components/account/PasswordStrength';
import { StepCard } from '../../components/account/StepCard';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { InvitationFields, OtherWaysIn } from './InvitationFields';
import { useJoining } from './useJoining';

const ICONS = {
  invitation: 'email-open-heart-outline',
  name: 'hand-wave-outline',
  password: 'lock-outline',
  consent: undefined,
} as const;

export function Joining(): ReactNode {
  const { t } = useTranslation(['joining', 'common']);
  const { form, step, steps, companyName, submission, back } = useJoining();
  const field = {
    control: form.control,
    autoFocus: true,
    onSubmitEditing: submission.submit,
    enterKeyHint: 'next',
  } as const;
  const lastAction = t(step === 'consent' ? 'steps.agree' : 'steps.create');
  return (
    <StepCard
      icon={ICONS[step]}
      title={t(`steps.${step}.title`)}
      message={t(`steps.${step}.message`, { company: companyName ?? t('common:appName') })}
      steps={steps}
      onBack={back}
    >
      {step === 'invitation' && <InvitationFields form={form} onDone={submission.submit} />}
      {step === 'name' && (
        <TextField {...field} name="firstName" label={t('firstName')} {...asFirstName} />
      )}
      {step === 'password' && (
        <>
          <TextField {...field} name="password" label={t('password')} {...asNewPassword} />
          <PasswordStrength password={form.watch('password')} />
        </>
      )}
      {step === 'consent' && (
        <>
          <EmployerView />
          <Text variant="caption">{t('steps.consentTerms')}</Text>
        </>
      )}
      <SubmitButton
        label={steps.current === steps.count - 1 ? lastAction : t('common:continue')}
        {...submission}
      />
      {step === 'invitation' && <OtherWaysIn code={form.watch('code')} />}
    </StepCard>
  );
}
