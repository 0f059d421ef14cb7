import { sql } from 'drizzle-orm';
import { addManySessions } from '../../catalog/test/catalog';
import type { Services } from '../../infra/services';

const COMPANY_SIZE = 10_000;
const TEAM_SIZE = 50;
const CHALLENGE_DAYS = 30;
const HOURS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from: '08:00', to: '16:00' }));
export const WEEKLY_HOURS = { timezone: 'Europe/Paris', hours: HOURS };

/** One member in five has used Support. The rest are free for whatever a request does only once. */
export const IN_CARE = 5;
/** The first of those have practised six days a week for three years. */
export const REGULARS = 64;
/** A psychologist has 40 of them, and a therapist 100. */
const MEMBERS_PER = { psychologist: 200, therapist: 500 };

/**
 * Writes a service in use straight to the tables: companies of 10,000, whose members each have a
 * sign-in, ten completions and 30 days of steps. Member n is `member-n@crowd.test`.
 */
export async function addCrowd(
  services: Services,
  members: number,
  passwordHash: string,
): Promise<void> {
  const { db, clock, vault } = services;
  await addManySessions(services, Math.min(members, 500));
  const now = sql`${clock.now().toISOString()}::timestamptz`;
  const raw = (value: number) => sql.raw(String(Math.ceil(value)));
  const id = (kind: string, n: string) =>
    sql.raw(
      `overlay(overlay(md5('${kind}' || (${n})) placing '4' from 13) placing '8' from 17)::uuid`,
    );
  const upTo = (count: number, name = 'n') =>
    sql`generate_series(0, ${raw(count)} - 1) ${sql.raw(name)}`;
  const staffOf = (role: keyof typeof MEMBERS_PER) => id(role, `n / ${MEMBERS_PER[role]}`);
  const member = id('member', 'n');
  const company = id('company', `n / ${COMPANY_SIZE}`);
  const team = id('team', `n / ${TEAM_SIZE}`);
  const challenge = id('challenge', `n / ${COMPANY_SIZE}`);
  const email = sql`'member-' || n || '@crowd.test'`;
  const everyone = upTo(members);
  const every = (step: number) => sql`generate_series(0, ${raw(members)} - 1, ${raw(step)}) n`;
  const isRegular = sql`n % ${raw(IN_CARE)} = 0 and n < ${raw(Math.min(REGULARS * IN_CARE, members / 10))}`;
  const someSession = sql`(select array_agg(id order by serial) from sessions)`;
  const sessionOf = (turn: string) =>
    sql`${someSession}[1 + (n + ${sql.raw(turn)}) % ${raw(Math.min(members, 500))}]`;

  const statements = [
    // Checking each foreign key would take most of the time.
    sql`set local session_replication_role = replica`,
    sql`insert into companies (id, name, seat_limit, created_at) select ${company}, 'Company ' || n, 1000000, ${now} from ${every(COMPANY_SIZE)}`,
    sql`insert into teams (id, company_id, name) select ${team}, ${company}, 'Team ' || n from ${every(TEAM_SIZE)}`,
    sql`insert into users (id, role, email, password_hash, first_name, company_id, team_id, onboarded, created_at)
      select ${member}, 'member', ${email}, ${passwordHash}, 'Ana', ${company}, ${team}, true, ${now} - interval '1 year' from ${everyone}`,
    ...(['psychologist', 'therapist'] as const).map(
      (
        role,
      ) => sql`insert into users (id, role, email, password_hash, first_name, onboarded, created_at)
        select ${staffOf(role)}, ${role}::text, ${role}::text || '-' || n || '@crowd.test', ${passwordHash}, 'Noor', true, ${now} from ${every(MEMBERS_PER[role])}`,
    ),
    sql`insert into roster (company_id, email, team_id, invited_at) select ${company}, ${email}, ${team}, ${now} from ${everyone}`,
    sql`insert into invitations (code, email, role, company_id, status, expires_at, used_by) select n, ${email}, 'member', ${company}, 'used', ${now}, ${member} from ${everyone}`,
    sql`insert into audit_entries (at, actor, company_id, action) select ${now}, 'admin@crowd.test', ${company}, 'Listed 10 people' from ${every(10)}`,
    sql`insert into sign_ins (id, user_id) select ${member}, ${member} from ${everyone}`,
    sql`insert into refresh_tokens (hash, sign_in_id, expires_at) select md5(n::text), ${member}, ${now} + interval '60 days' from ${everyone}`,

    sql`insert into completions (user_id, session_id, completed_at, local_date, minutes)
      select ${member}, ${sessionOf('ago')}, ${now} - make_interval(days => ago), ${now}::date - ago, 1
      from ${everyone}, generate_series(0, case when ${isRegular} then 3 * 365 else 10 end) ago where ago % 7 < 6`,
    sql`insert into practice_totals (user_id, runs, minutes) select user_id, range_agg(daterange(local_date, local_date + 1)), count(*) from completions group by user_id`,
    sql`insert into playback_positions (user_id, session_id, position_sec, played, updated_at) select ${member}, ${sessionOf('10')}, 30, '[]', ${now} from ${everyone}`,
    sql`insert into favourites (user_id, session_id, added_at) select ${member}, ${sessionOf('0')}, ${now} from ${everyone}`,

    sql`insert into practices (psychologist_id, display_name, bio, specialties, languages, timezone, hours)
      select ${staffOf('psychologist')}, 'Noor ' || n, repeat('word ', 60), '["stress"]', '["en"]', ${WEEKLY_HOURS.timezone}, ${JSON.stringify(HOURS)}::text::jsonb from ${every(MEMBERS_PER.psychologist)}`,
    sql`insert into appointments (member_id, psychologist_id, start, status, announced, created_at)
      select ${member}, ${staffOf('psychologist')}, date_trunc('hour', ${now}) - make_interval(hours => 24 + n % ${raw(MEMBERS_PER.psychologist)}), 'completed', true, ${now} from ${every(IN_CARE)}`,
    sql`insert into conversations (id, member_id, therapist_id, last_seq, last_message_at, waiting_since, created_at)
      select ${member}, ${member}, ${staffOf('therapist')}, 20, ${now}, ${now}, ${now} from ${every(IN_CARE)}`,
    sql`insert into messages (conversation_id, seq, sender_id, client_id, body, created_at)
      select ${member}, turn + 1, ${member}, turn, ${vault.seal('word '.repeat(40))}, ${now} from ${every(IN_CARE)}, ${upTo(20, 'turn')}`,

    sql`insert into challenges (id, company_id, title, metric, start_date, end_date, goal, published_on)
      select ${challenge}, ${company}, 'Walk', 'steps', ${now}::date - ${raw(CHALLENGE_DAYS)}, ${now}::date + 7, 300000, ${now}::date from ${every(COMPANY_SIZE)}`,
    sql`insert into challenge_participants (challenge_id, user_id, total) select ${challenge}, ${member}, ${raw(CHALLENGE_DAYS)} * (5000 + n % 999) from ${everyone}`,
    sql`insert into challenge_entries (challenge_id, user_id, team_id, date, value, source, synced_at)
      select challenge_id, user_id, team_id, ${now}::date - ago, total / ${raw(CHALLENGE_DAYS)}, 'healthkit', ${now}
      from (select * from challenge_participants join users on id = user_id order by challenge_id, user_id) walkers, ${upTo(CHALLENGE_DAYS, 'ago')}`,
  ];
  await db.transaction(async (tx) => {
    for (const statement of statements) await tx.execute(statement);
  });
  await db.execute(sql`vacuum analyze`);
}
