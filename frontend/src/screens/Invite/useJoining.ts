import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import {
  authApi,
  COMPANY_UNAVAILABLE,
  CONSENT_VERSION,
  INVITATION_INVALID,
} from '@respite/core/accounts/auth-api';
import { CODE_LENGTH } from '@respite/core/accounts/invitation-code';
import type { Wire } from '@respite/core/api/endpoint';
import { ApiError, UnreachableError } from '@respite/core/api/error';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mayTakeOver } from '../../components/account/mayTakeOver';
import type { Steps } from '../../components/account/StepDots';
import { haptics } from '../../device/haptics';
import { deviceZone } from '../../device/locale';
import { useSubmit, type Submission } from '../../hooks/useSubmit';
import { goBack, useParams } from '../../navigation/navigate';
import { enterAccount } from '../../services/account';
import { api } from '../../services/api';
import { codeIn } from './CodeBoxes';

const { body } = authApi.register;
const SCHEMAS = {
  invitation: body.pick({ code: true, email: true }),
  name: body.pick({ firstName: true }),
  password: body.pick({ password: true }),
  consent: body,
};

type Step = keyof typeof SCHEMAS;
export type Answers = Wire<typeof body>;

interface Joining {
  form: UseFormReturn<Answers>;
  step: Step;
  steps: Steps;
  companyName: string | undefined;
  submission: Submission;
  back: () => void;
}

/** One form across all the steps, so that going back loses nothing. Only the last creates anything. */
export function useJoining(): Joining {
  const { t } = useTranslation('joining');
  const linkedCode = codeIn(useParams<'Invite'>()?.code ?? '');
  const [current, setCurrent] = useState(0);
  const replyWasLost = useRef(false);
  const [invitation, setInvitation] = useState<Wire<typeof authApi.checkInvitation.reply>>();
  // Staff and admins have no employer looking on.
  const isMember = (invitation?.role ?? 'member') === 'member';
  const order = (Object.keys(SCHEMAS) as Step[]).filter((name) => isMember || name !== 'consent');
  const step = order[current] ?? 'invitation';
  const form = useForm<Answers>({
    resolver: zodResolver(SCHEMAS[step] as typeof body) as Resolver<Answers>,
    defaultValues: { code: linkedCode, email: '', firstName: '', password: '' },
    // A field that was fine when left must not turn red while the next one is being typed.
    reValidateMode: 'onSubmit',
  });

  useEffect(() => {
    if (!linkedCode) return;
    form.setValue('code', linkedCode);
    setCurrent(0);
  }, [form, linkedCode]);

  useEffect(() => {
    const typing = form.watch(
      (_, { name, type }) => type && form.clearErrors([name ?? 'root', 'root']),
    );
    return typing.unsubscribe;
  }, [form]);

  function back() {
    form.clearErrors();
    if (current === 0) goBack();
    else setCurrent(current - 1);
  }
  usePreventRemove(current > 0, back);

  async function check({ code, email }: Answers) {
    if (code.length < CODE_LENGTH)
      throw new ApiError(
        400,
        'incomplete',
        t('invite.incomplete', { length: CODE_LENGTH }),
        'code',
      );
    const answer = await api.call(authApi.checkInvitation, { body: { code, email } });
    if (answer.valid) return setInvitation(answer);
    throw new ApiError(
      400,
      'refused',
      answer.reason === 'company_unavailable' ? COMPANY_UNAVAILABLE : INVITATION_INVALID,
    );
  }

  async function register(answers: Answers) {
    const consentVersion = isMember ? CONSENT_VERSION : undefined;
    const { email, password } = answers;
    if (!(await mayTakeOver(email))) return;
    const account = await api
      .call(authApi.register, { body: { ...answers, timezone: deviceZone(), consentVersion } })
      .catch((error: unknown) => {
        if (error instanceof UnreachableError) replyWasLost.current = true;
        // A try that seemed to fail may have used the code up, and made the account.
        else if (replyWasLost.current)
          return api
            .call(authApi.login, { body: { email, password } })
            .catch(() => Promise.reject(error));
        throw error;
      });
    haptics.success();
    await enterAccount(account);
  }

  const submission = useSubmit(form, async () => {
    if (current === order.length - 1) return register(form.getValues());
    if (step === 'invitation') await check(form.getValues());
    setCurrent(current + 1);
  });

  return {
    form,
    step,
    steps: { current, count: order.length },
    companyName: invitation?.companyName,
    submission,
    back,
  };
}
