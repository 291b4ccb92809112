import { sessionSchema } from '~/domain/session';
import { readDoc } from '../lib/read';
import { syncRider } from '../logbook/syncRider';
import type { Server } from '../server';
import { confirmSpot } from '../spot/confirmSpot';
import { findSpot } from '../spot/findSpot';

export async function onSessionWritten({ db }: Server, userId: string, id: string): Promise<void> {
  await syncRider(db, userId, [id]);
  const session = await readDoc(db, `sessions/${id}`, sessionSchema);
  const spot = session && (await findSpot(db, session.spotId));
  if (spot) await confirmSpot(db, spot, session.discipline);
}
