import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import type { CompanyRow } from '../../accounts/seats';
import { companies, users } from '../../accounts/tables';
import type { TestAccount } from '../../test/people';
import { startTestServer, type TestServer } from '../../test/server';
import { availability } from '../tables';
import { at } from './actions';
import { castOf, OPENING } from './cast';

/** One server for a Vitest file, with its clock put back before each test. */
export function useScene() {
  let server: TestServer;
  const setTime = (time: string): void => server.clock.set(at(time));
  beforeAll(async () => {
    server = await startTestServer({ now: at(OPENING) });
    return server.stop;
  });
  beforeEach(() => setTime(OPENING));

  const mailsTo = async (address: string): Promise<string[]> =>
    (await server.mailTo(address)).map(({ subject, text }) => `${subject}\n${text}`);

  return {
    ...castOf(() => server),
    get services() {
      return server.services;
    },
    setTime,
    mailsTo,
    async mailTo(address: string, wording: RegExp): Promise<string> {
      const mail = (await mailsTo(address)).find((text) => wording.test(text));
      expect(mail, `a mail to ${address} matching ${wording}`).toBeDefined();
      return mail!;
    },
    /** A list that fills with each event the account's socket receives. */
    async listen(account: TestAccount): Promise<unknown[]> {
      const heard: unknown[] = [];
      const socket = await server.connect(account);
      onTestFinished(() => void socket.close());
      socket.onAny((...event) => heard.push(event));
      return heard;
    },
    seal: ({ id }: TestAccount) =>
      server.services.db.update(users).set({ careSealed: true }).where(eq(users.id, id)),
    setCompanyStatus: ({ companyId }: TestAccount, status: CompanyRow['status']) =>
      server.services.db.update(companies).set({ status }).where(eq(companies.id, companyId!)),
    storedWindows: ({ id }: TestAccount) =>
      server.services.db.$count(availability, eq(availability.psychologistId, id)),
  };
}
