import { eq, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Company, companyApi } from '@respite/core/companies/company-api';
import { endAccess } from '../accounts/closing';
import { lockCompany } from '../accounts/seats';
import { companies } from '../accounts/tables';
import { recordAction } from '../audit/log';
import type { Account } from '../infra/account';
import { afterCommit, only } from '../infra/database/db';
import { pageOf } from '../infra/database/page';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { visibleId } from './access';
import { nameAdmin } from './admins';
import { countSeats } from './seat-counts';
import { seatCounts } from './tables';

const PAGE_SIZE = 50;

async function findCompanies(services: Services, chosen?: SQL): Promise<Company[]> {
  await countSeats(services, chosen);
  const { name, seatLimit, status } = companies;
  return services.db
    .select({
      id: companies.id,
      name,
      seatLimit,
      status,
      seatsUsed: seatCounts.used,
      seatsAsOf: seatCounts.monday,
    })
    .from(companies)
    .innerJoin(seatCounts, eq(seatCounts.companyId, companies.id))
    .where(chosen)
    .orderBy(sql`lower(${name})`, companies.id)
    .limit(PAGE_SIZE + 1);
}

export async function listCompanies(
  services: Services,
  cursor?: string,
): Promise<z.output<typeof companyApi.list.reply>> {
  const after = sql`(lower(${companies.name}), ${companies.id}) > (select lower(name), id from ${companies} last where id = ${cursor})`;
  const found = await findCompanies(services, cursor ? after : undefined);
  return pageOf(found, PAGE_SIZE, ({ id }) => id);
}

export async function getCompany(
  services: Services,
  account: Account,
  id: string,
): Promise<Company> {
  const [company] = await findCompanies(services, eq(companies.id, visibleId(account, id)));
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
    await recordAction(tx, services, account, `Created the company with ${seatLimit} seats`, {
      companyId: company.id,
    });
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
    for (const action of actions)
      if (action) await recordAction(tx, services, account, action, { companyId: id });
    if (status === 'suspended') {
      endAccess(tx, services, id);
      afterCommit(tx, () => services.jobs.hasten('booking-suspensions'));
    }
  });
  return getCompany(services, account, id);
}
