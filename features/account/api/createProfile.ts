import { doc } from 'firebase/firestore';
import type { ProfileFields } from '~/domain/profile';
import { writeNow } from '~/lib/writeNow';
import type { Link } from '~/lib/outbox/job';
import type { ProfileValues } from '../model/profileForm';

export function createProfile({ db, userId, clock }: Link, values: ProfileValues): Promise<void> {
  const profile: ProfileFields = {
    ...values,
    followedSpotIds: values.homeSpotId ? [values.homeSpotId] : [],
    blockedUserIds: [],
    pushToken: null,
    createdAt: clock.now(),
  };
  return writeNow(db, write => write.set(doc(db, 'users', userId), profile));
}
