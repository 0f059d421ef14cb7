// Jest's React Native environment cannot load the server, so it runs this file as a child process.
// Beside the real server, a second port makes the people that a test starts with.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { meApi } from '@respite/core/accounts/me-api';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { arrangeCall } from '../calls/test/appointment';
import { addSession } from '../catalog/test/catalog';
import { TEST_PASSWORD, type TestAccount } from './people';
import { startTestServer } from './server';

const server = await startTestServer();

async function addMember(team: string | null) {
  const { id: companyId } = await server.addCompany();
  const teamId = team ? await server.addTeam(companyId, team) : null;
  const member = await server.addAccount('member', { companyId, teamId });
  const admin = await server.addAccount('admin', { companyId });
  return { member: { ...member.tokens, user: await member.call(meApi.get) }, admin: admin.tokens };
}

let therapist: Promise<TestAccount> | undefined;

/** A member with an appointment that starts now, and the one therapist whom every member gets. */
async function addCare() {
  const { member, psychologist, params } = await arrangeCall(server);
  const signIn = async ({ tokens, call }: TestAccount) => ({
    ...tokens,
    user: await call(meApi.get),
  });
  return {
    appointmentId: params.id,
    member: await signIn(member),
    psychologist: await signIn(psychologist),
    therapist: await signIn(await (therapist ??= server.addAccount('therapist'))),
  };
}

const makers: Record<string, (query: URLSearchParams) => Promise<unknown>> = {
  '/invitation': () => server.addInvitation(),
  '/member': (query) => addMember(query.get('team')),
  '/care': addCare,
  async '/session'(query) {
    const params = { id: (await addSession(server.services, JSON.parse(query.get('as')!))).id };
    return (await server.addAccount('member')).call(catalogApi.session, { params });
  },
};

const people = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url!, server.url);
  makers[pathname]!(searchParams).then(
    (result) => response.end(JSON.stringify(result)),
    (error: unknown) => response.writeHead(500).end(String(error)),
  );
});
// Jest can stall for a minute while it compiles, and then reuse a connection that has just timed out.
people.keepAliveTimeout = 0;
await once(people.listen(0, '127.0.0.1'), 'listening');

// The channel also closes when Jest is killed, so the server never outlives it.
process.once('disconnect', () => void server.stop().finally(() => process.exit()));
process.send!({
  TEST_SERVER_URL: server.url,
  TEST_PEOPLE_URL: `http://127.0.0.1:${(people.address() as AddressInfo).port}`,
  TEST_PASSWORD,
});
