import { and, eq, gt, isNull, notExists, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { type authApi, INVITATION_INVALID, type SignedIn } from '@respite/core/accounts/auth-api';
import type { Role } from '@respite/core/accounts/user';
import { ApiError } from '@respite/core/api/error';
import type { Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { knownZone } from '../infra/zones';
import { limitGuesses } from './guessing';
import { profileOf } from './profile';
import { companyUnavailable } from './refusals';
import { type CompanyRow, freeSeats, lockCompany } from './seats';
import { hashPassword } from './secrets';
import { beginSignIn } from './sign-ins';
import { companies, invitations, users } from './tables';

type Claim = z.output<typeof authApi.checkInvitation.body>;
type Verdict = z.output<typeof authApi.checkInvitation.reply>;
type Registration = z.output<typeof authApi.register.body>;

interface Match {
  role: Role;
  company: CompanyRow | null;
}

const invitationInvalid = (): ApiError =>
  new ApiError(400, 'invitation_invalid', INVITATION_INVALID);

function usable(db: Db, { code, email }: Claim, now: Date): SQL | undefined {
  const liveAccount = db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return and(
    eq(invitations.code, code),
    eq(invitations.email, email),
    eq(invitations.status, 'pending'),
    gt(invitations.expiresAt, now),
    notExists(liveAccount),
  );
}

function match(services: Services, claim: Claim, address: string): Promise<Match | undefined> {
  const { db, clock } = services;
  return limitGuesses(services, { secret: 'invitation', email: claim.email, address }, async () => {
    const [found] = await db
      .select({ role: invitations.role, company: companies })
      .from(invitations)
      .leftJoin(companies, eq(companies.id, invitations.companyId))
      .where(usable(db, claim, clock.now()));
    return found;
  });
}

async function hasRoom(db: Db, { role, company }: Match): Promise<boolean> {
  return company?.status !== 'suspended' && (await freeSeats(db, role, company)) > 0;
}

export async function checkInvitation(
  services: Services,
  claim: Claim,
  address: string,
): Promise<Verdict> {
  const found = await match(services, claim, address);
  if (!found) return { valid: false, reason: 'invalid' };
  if (!(await hasRoom(services.db, found))) return { valid: false, reason: 'company_unavailable' };
  return { valid: true, role: found.role, companyName: found.company?.name };
}

export async function register(
  services: Services,
  form: Registration,
  address: string,
): Promise<SignedIn> {
  const { email, firstName, consentVersion } = form;
  const timezone = form.timezone && knownZone(form.timezone);
  const found = await match(services, form, address);
  if (!found) throw invitationInvalid();
  const passwordHash = await hashPassword(form.password);
  const now = services.clock.now();

  return services.db.transaction(async (tx) => {
    const company = found.company && (await lockCompany(tx, found.company.id));
    const [invitation] = await tx
      .select()
      .from(invitations)
      .where(usable(tx, form, now))
      .for('update');
    if (!invitation) throw invitationInvalid();
    const { role, companyId, teamId, code } = invitation;
    if (!(await hasRoom(tx, { role, company }))) throw companyUnavailable();

    const consent = consentVersion && { consentVersion, consentedAt: now };
    const [user] = await tx
      .insert(users)
      .values({
        role,
        companyId,
        teamId,
        email,
        firstName,
        passwordHash,
        timezone,
        createdAt: now,
        ...consent,
      })
      // Another company's invitation to the same address was used at this very moment.
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) throw invitationInvalid();
    await tx
      .update(invitations)
      .set({ status: 'used', usedBy: user.id })
      .where(eq(invitations.code, code));
    return { ...(await beginSignIn(tx, services, user.id)), user: await profileOf(tx, user.id) };
  });
}
