import { tz } from '@date-fns/tz';
import { format, startOfISOWeek } from 'date-fns';
import { and, eq, gte, isNull, lt, notExists, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Company, companyApi } from '@respite/core/companies/company-api';
import { endAccess } from '../accounts/closing';
import { companies, users } from '../accounts/tables';
import { recordAction } from '../audit/log';
import type { Account } from '../infra/account';
import { afterCommit, only } from '../infra/database/db';
import type { Services } from '../infra/services';
import { lockCompany, visibleId } from './access';
import { nameAdmin } from './admins';
import { seatCounts } from './tables';
import { notFound } from '../infra/errors';

const SEAT_STEP = 5;

/** All companies or one, with seats as they stood when Monday began in UTC. */
export async function listCompanies({ db, clock }: Services, id?: string): Promise<Company[]> {
  const weekStart = new Date(+startOfISOWeek(clock.now(), { in: tz('UTC') }));
  const monday = format(weekStart, 'yyyy-MM-dd', { in: tz('UTC') });
  const chosen = id ? eq(companies.id, id) : undefined;
  const thisWeeks = and(eq(seatCounts.companyId, companies.id), gte(seatCounts.monday, monday));
  const members = db.$count(
    users,
    and(
      eq(users.companyId, companies.id),
      eq(users.role, 'member'),
      lt(users.createdAt, weekStart),
      or(isNull(users.deletedAt), gte(users.deletedAt, weekStart)),
    ),
  );
  await db
    .insert(seatCounts)
    .select(
      sql`select ${companies.id}, ${monday}::date, ${members} / ${SEAT_STEP}::int * ${SEAT_STEP}::int from ${companies}
        where ${and(chosen, notExists(db.select().from(seatCounts).where(thisWeeks)))} order by 1`,
    )
    .onConflictDoUpdate({
      target: seatCounts.companyId,
      set: { monday, used: sql`excluded.used` },
      setWhere: lt(seatCounts.monday, monday),
    });
  const { name, seatLimit, status } = companies;
  return db
    .select({
      id: companies.id,
      name,
      seatLimit,
      status,
      seatsUsed: seatCounts.used,
      seatsAsOf: seatCounts.monday,
    })
    .from(companies)
    .innerJoin(seatCounts, thisWeeks)
    .where(chosen)
    .orderBy(sql`lower(${name})`, companies.id);
}

export async function getCompany(
  services: Services,
  account: Account,
  id: string,
): Promise<Company> {
  const [company] = await listCompanies(services, visibleId(account, id));
  if (!company) throw notFound('That company');
  return company;
}

export async function createCompany(
  services: Services,
  account: Account,
  { name, seatLimit, adminEmail }: z.output<typeof companyApi.create.body>,
): Promise<Company> {
  const id = await services.db.transaction(async (tx) => {
    const company = only(
      await tx
        .insert(companies)
        .values({ name, seatLimit, createdAt: services.clock.now() })
        .returning(),
    );
    await recordAction(
      tx,
      services,
      account,
      `Created the company with ${seatLimit} seats`,
      company.id,
    );
    await nameAdmin(tx, services, account, company.id, adminEmail);
    return company.id;
  });
  return getCompany(services, account, id);
}

export async function updateCompany(
  services: Services,
  account: Account,
  id: string,
  change: z.output<typeof companyApi.update.body>,
): Promise<Company> {
  await services.db.transaction(async (tx) => {
    const before = await lockCompany(tx, id);
    const { name = before.name, seatLimit = before.seatLimit, status = before.status } = change;
    await tx.update(companies).set({ name, seatLimit, status }).where(eq(companies.id, id));
    const actions = [
      name !== before.name && `Renamed the company from ${before.name} to ${name}`,
      seatLimit !== before.seatLimit && `Changed seats from ${before.seatLimit} to ${seatLimit}`,
      status !== before.status &&
        `${status === 'active' ? 'Reactivated' : 'Suspended'} the company`,
    ];
    for (const action of actions) if (action) await recordAction(tx, services, account, action, id);
    if (status === 'suspended') {
      endAccess(tx, services, id);
      afterCommit(tx, () => services.jobs.hasten('booking-suspensions'));
    }
  });
  return getCompany(services, account, id);
}
