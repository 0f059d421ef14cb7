import type { Live } from '../infra/live';

/** Whether any instance has a socket in the room. While they cannot be asked, nobody is there. */
export async function isOccupied({ io }: Live, room: string): Promise<boolean> {
  if (io.sockets.adapter.rooms.has(room)) return true;
  const sockets = await io
    .in(room)
    .fetchSockets()
    .catch(() => []);
  return sockets.length > 0;
}
