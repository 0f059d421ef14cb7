import type { UserRow } from '../../accounts/tables';
import type { People } from '../../test/people';
import { offer } from './actions';

type Hours = readonly [start: string, end: string];

/** Where the server's clock stands when a booking test begins: a Monday morning. */
export const OPENING = '03-01T08:00';

/** The people of a booking test, for the API tests and the browser tests alike. */
export function castOf(server: () => People) {
  const member = (values?: Partial<UserRow>) => server().addAccount('member', values);
  async function psychologist(hours?: Hours, values?: Partial<UserRow>) {
    const account = await server().addAccount('psychologist', values);
    if (hours) await offer(account, ...hours);
    return account;
  }
  const pair = async (hours?: Hours) => [await member(), await psychologist(hours)] as const;
  return { member, psychologist, pair };
}
