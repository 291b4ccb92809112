import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import type { z } from 'zod';
import { idSchema } from '~/domain/id';
import { EMPTY_SUMMARY, summarySchema } from '~/domain/logbook/summary';
import { mainDiscipline, profileSchema } from '~/domain/profile';
import type { Push } from '~/domain/push';
import { createAdvisor } from '~/domain/rigCall/advisor';
import { callRig } from '~/domain/rigCall/call';
import { EMPTY_GUIDE, guideSchema } from '~/domain/rigGuide/guide';
import type { Spot } from '~/domain/spot/spot';
import type { WindAlert } from '~/domain/windAlert/alert';
import type { AlertMatch } from '~/domain/windAlert/evaluate';
import { formatAlertMessage } from '~/domain/windAlert/message';
import { quiverSchema } from '../gear/syncQuiver';
import { readDocs } from '../lib/read';
import type { Server } from '../server';

export interface MatchedAlert extends AlertMatch {
  snapshot: QueryDocumentSnapshot;
  alert: WindAlert;
  spot: Spot;
}

export interface AlertPush extends MatchedAlert {
  push: Push;
}

async function readById<T>(
  db: Firestore,
  collection: string,
  ids: string[],
  schema: z.ZodType<T>,
): Promise<Record<string, T>> {
  const paths = uniq(ids).map(id => `${collection}/${id}`);
  return keyBy(await readDocs(db, paths, schema), 'id');
}

/** Adds a push with the owner's rig call to each alert. Alerts of owners without a token are omitted. */
export async function buildPushes(
  { db, now }: Server,
  matched: MatchedAlert[],
): Promise<AlertPush[]> {
  const profiles = await readById(
    db,
    'users',
    matched.map(({ alert }) => alert.userId),
    profileSchema,
  );
  const userIds = Object.keys(pickBy(profiles, 'pushToken'));
  if (!userIds.length) return [];
  const [quivers, summaries, guides] = await Promise.all([
    readById(db, 'quivers', userIds, quiverSchema),
    readById(db, 'riderSummaries', userIds, summarySchema.extend({ id: idSchema })),
    readById(
      db,
      'rigGuides',
      matched.map(({ spot }) => spot.id),
      guideSchema.extend({ id: idSchema }),
    ),
  ]);

  return matched.flatMap(match => {
    const { alert, spot, wind } = match;
    const profile = profiles[alert.userId];
    if (!profile?.pushToken) return [];
    const advisor = createAdvisor({
      discipline: mainDiscipline(profile),
      weightKg: profile.weightKg,
      quiver: quivers[profile.id]?.gear ?? [],
      summary: summaries[profile.id] ?? EMPTY_SUMMARY,
      spotId: spot.id,
      guide: guides[spot.id] ?? EMPTY_GUIDE,
    });
    const message = formatAlertMessage({
      spot,
      wind,
      call: callRig(advisor, wind),
      unit: profile.units,
      now: now(),
    });
    return { ...match, push: { ...message, token: profile.pushToken, spotId: spot.id } };
  });
}
