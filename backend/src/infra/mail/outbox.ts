import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import type { Clock } from '../clock';
import { batchesOf, type Db } from '../database/db';
import type { Jobs } from '../jobs';
import { safeError } from '../log';
import { mails } from '../tables';
import type { Vault } from '../vault';
import type { Mail } from './layout';
import type { Transport } from './transport';

export interface Outbox {
  /**
   * Queues mail with the transaction `tx`, and returns the ids of its rows in `mails`. With
   * `listed`, the operator may see whom a failed mail was for.
   */
  send: (tx: Db, batch: Mail[], options?: { listed: boolean }) => Promise<string[]>;
}

interface Parts {
  db: Db;
  clock: Clock;
  jobs: Jobs;
  vault: Vault;
  transport: Transport;
}

const MAILS_PER_JOB = 25;

/** A 5xx answer to the recipient or the content. Any other fault may pass, or be put right. */
function isFinal(error: unknown): boolean {
  const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

export async function openOutbox({ db, clock, jobs, vault, transport }: Parts): Promise<Outbox> {
  async function deliver({ id, content }: typeof mails.$inferSelect): Promise<void> {
    if (!content) return;
    try {
      await transport.send(JSON.parse(vault.open(content).toString()) as Mail);
    } catch (error) {
      const outcome = isFinal(error) && { status: 'failed' as const, content: null };
      await db
        .update(mails)
        .set({ error: safeError(error).message, ...outcome })
        .where(eq(mails.id, id));
      if (outcome) return;
      throw error;
    }
    await db.delete(mails).where(eq(mails.id, id));
  }

  const queue = await jobs.queue<{ ids: string[] }>('mail', async ({ ids }) => {
    const waiting = await db
      .select()
      .from(mails)
      .where(and(inArray(mails.id, ids), eq(mails.status, 'queued')));
    const results = await Promise.allSettled(waiting.map(deliver));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });

  return {
    async send(tx, batch, options) {
      const rows = batch.map((mail) => ({
        id: randomUUID(),
        status: 'queued' as const,
        recipient: options?.listed ? mail.to : null,
        content: vault.seal(JSON.stringify(mail)),
        createdAt: clock.now(),
      }));
      for (const slice of batchesOf(rows)) await tx.insert(mails).values(slice);
      const ids = rows.map(({ id }) => id);
      // A single mail has someone waiting for it, and goes ahead of a company's invitations.
      const priority = ids.length === 1 ? 1 : 0;
      await queue.add(
        tx,
        batchesOf(ids, MAILS_PER_JOB).map((slice) => ({ ids: slice })),
        priority,
      );
      return ids;
    },
  };
}
