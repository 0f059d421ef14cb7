import type { Role } from '@respite/core/accounts/user';
import type { Mail } from '../infra/mail/layout';

const STAFF_WORK: Record<Exclude<Role, 'member' | 'admin'>, string> = {
  therapist: 'as a therapist',
  psychologist: 'as a psychologist',
  editor: 'as a content editor',
  operator: 'as its operator',
};

function welcomeFor(role: Role, company = ''): string[] {
  if (role === 'member') {
    return [
      `${company} gives you Respite: yoga, meditation, sleep and fitness classes, a therapist to message and psychologists to talk to.`,
      'It costs you nothing, and your employer cannot see whether you join or what you do there.',
    ];
  }
  if (role === 'admin') return [`You are invited to look after Respite for ${company}.`];
  return [`You are invited to join Respite ${STAFF_WORK[role]}.`];
}

interface Invited {
  to: string;
  code: string;
  role: Role;
  company: string | undefined;
  days: number;
  /** The address has an account at another company, or in another role. */
  taken: boolean;
}

const ONE_ACCOUNT =
  'This address already has a Respite account, and can hold only one. To accept, delete that account first, or ask for an invitation to another address. Whoever invited you has not been told.';

export const invitationMail = (
  publicUrl: string,
  { to, code, role, company, days, taken }: Invited,
): Mail => ({
  to,
  subject: 'Your invitation to Respite',
  paragraphs: [...welcomeFor(role, company), ...(taken ? [ONE_ACCOUNT] : [])],
  action: { label: 'Accept the invitation', url: `${publicUrl}/invite/${code}` },
  code,
  footnote: `You can also type this code into the app. It works once, for ${to}, within ${days} days.`,
});

export const restoredMail = (publicUrl: string, to: string): Mail => ({
  to,
  subject: 'Your Respite access is back',
  paragraphs: ['Your account is as you left it. Sign in with your password.'],
  action: { label: 'Open Respite', url: publicUrl },
});

const SEAL =
  'Since this link came to your work mailbox, any chats and appointments will then ask for your recovery code.';

export const resetMail = (
  publicUrl: string,
  { to, token, minutes, seals }: { to: string; token: string; minutes: number; seals: boolean },
): Mail => ({
  to,
  subject: 'Choose a new password',
  paragraphs: [
    'Someone asked to reset the password of your Respite account.',
    ...(seals ? [SEAL] : []),
  ],
  action: { label: 'Choose a new password', url: `${publicUrl}/reset/${token}` },
  footnote: `The link works once, within ${minutes} minutes. If you did not ask for it, ignore this mail.`,
});

export const verifyMail = (publicUrl: string, to: string, token: string, hours: number): Mail => ({
  to,
  subject: 'Confirm your private address',
  paragraphs: [
    'Once you confirm, password resets and personal notices from Respite come only here.',
  ],
  action: { label: 'Confirm this address', url: `${publicUrl}/verify/${token}` },
  footnote: `The link works once, within ${hours} hours. If you did not ask for it, ignore this mail.`,
});
