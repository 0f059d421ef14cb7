import type { message } from '@respite/core/chat/message';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import type { Vault } from '../infra/vault';
import { type MessageRow, messages } from './tables';
import { ownThread, type Participant } from './threads';

export type OpenMessage = z.output<typeof message>;

const PAGE_SIZE = 50;

export function opened(
  vault: Vault,
  { body, audioKey, durationSec, ...row }: MessageRow,
): OpenMessage {
  return body
    ? { ...row, kind: 'text', body: vault.open(body).toString() }
    : {
        ...row,
        kind: 'voice',
        audioKey: audioKey ?? undefined,
        durationSec: durationSec ?? undefined,
      };
}

const findPage = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('id')),
        lt(messages.seq, sql.placeholder('beforeSeq')),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(PAGE_SIZE)
    .prepare('messages_before'),
);

export async function listMessages(
  { db, vault }: Services,
  reader: Participant,
  id: string,
  beforeSeq: number,
): Promise<{ items: OpenMessage[]; nextCursor?: string }> {
  const { lastSeq } = await ownThread(db, reader, id);
  const rows = await findPage(db).execute({ id, beforeSeq: beforeSeq || lastSeq + 1 });
  const oldest = rows.at(-1)?.seq ?? 1;
  return {
    items: rows.map((row) => opened(vault, row)),
    nextCursor: oldest > 1 ? String(oldest) : undefined,
  };
}
