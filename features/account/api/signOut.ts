import { signOut as endAuthSession } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import type { Profile } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import { writeNow } from '~/lib/writeNow';
import type { Rider } from '~/lib/rider';
import type { Services } from '~/services';

/** Leaves nothing private on the phone but the rider's own outbox, which waits for their return. */
export async function leavePhone(
  { cache }: Rider,
  { backend, signIn, reminder, crashLog }: Services,
): Promise<void> {
  await cache.close();
  await Promise.all([reminder.set(null), signIn.forget()]).catch(crashLog.record);
  await endAuthSession(backend.auth);
}

export async function signOut(
  rider: Rider,
  services: Services,
  { pushToken }: Profile,
): Promise<void> {
  if (pushToken) {
    await writeNow(rider.db, write =>
      write.update(doc(rider.db, 'users', rider.userId), { pushToken: null }),
    ).catch(() => {
      throw new Refusal(
        'No connection. Signing out needs one, so that your alerts stop coming to this phone.',
      );
    });
  }
  await leavePhone(rider, services);
}
