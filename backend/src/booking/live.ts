import { appointmentChanged, slotsChanged } from '@respite/core/booking/events';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { afterCommit, batchesOf, type Db } from '../infra/database/db';
import { rooms, type Live } from '../infra/live';
import type { Services } from '../infra/services';
import type { AppointmentRow } from './tables';

const GATHER_MS = 700;

const gathering = new WeakMap<Live, Set<string>>();

/** Every member hears this, so changes that come close together share one event. */
export function tellSlotsChanged({ live }: Services, psychologistId: string): void {
  if (gathering.get(live)?.add(psychologistId)) return;
  const changed = new Set([psychologistId]);
  gathering.set(live, changed);
  setTimeout(() => {
    gathering.delete(live);
    const psychologistIds = [...changed];
    live.emit([rooms.role('member'), ...psychologistIds.map(rooms.user)], slotsChanged, {
      psychologistIds,
    });
  }, GATHER_MS).unref();
}

export function tellOf({ live }: Services, id: string, userIds: string[]): void {
  live.emit(userIds.map(rooms.user), appointmentChanged, { id });
}

/** Whoever opened a sealed account may not be its member, and must not learn that there is care. */
export function tellItsPeople(tx: Db, services: Services, changed: AppointmentRow[]): void {
  afterCommit(tx, async () => {
    for (const batch of batchesOf(changed)) {
      const memberIds = batch.map(({ memberId }) => memberId);
      const sealed = await services.db
        .select({ id: users.id })
        .from(users)
        .where(and(inArray(users.id, memberIds), eq(users.careSealed, true)));
      for (const { id, memberId, psychologistId } of batch) {
        const isSealed = sealed.some((member) => member.id === memberId);
        tellOf(services, id, isSealed ? [psychologistId] : [psychologistId, memberId]);
      }
    }
  });
}

/** For changes that take or free a slot. */
export function tellAfterCommit(tx: Db, services: Services, changed: AppointmentRow[]): void {
  tellItsPeople(tx, services, changed);
  afterCommit(tx, () => changed.forEach((row) => tellSlotsChanged(services, row.psychologistId)));
}
