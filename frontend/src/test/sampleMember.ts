import type { User } from '@respite/core/accounts/user';

/** For parts that are tested without a server. */
export const sampleMember = (changes: Partial<User> = {}): User => ({
  id: '00000000-0000-4000-8000-000000000001',
  role: 'member',
  email: 'ana@acme.test',
  firstName: 'Ana',
  companyId: '00000000-0000-4000-8000-000000000002',
  companyName: 'Acme',
  teamId: null,
  goals: [],
  reminderTime: null,
  timezone: 'Europe/Paris',
  healthConnected: false,
  hideStreak: false,
  onboarded: true,
  privateEmail: null,
  pendingPrivateEmail: null,
  hasRecoveryCode: false,
  recoveryCodeNumber: 0,
  careSealed: false,
  freshStarts: 0,
  ...changes,
});
