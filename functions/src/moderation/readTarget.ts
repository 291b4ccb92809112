import type { Firestore } from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import { chatMessageSchema } from '~/domain/chat';
import type { Report, ReportTarget } from '~/domain/moderation';
import { roundTo } from '~/domain/number';
import { planSchema } from '~/domain/plan';
import { Refusal } from '~/domain/refusal';
import { rigName } from '~/domain/rig';
import { sessionSchema, type Session } from '~/domain/session';
import { localDate, MINUTE } from '~/domain/time';
import { formatSpeed } from '~/domain/units';
import { readDoc } from '../lib/read';
import { requireSpot } from '../spot/findSpot';

export interface TargetContent extends Pick<Report, 'authorId' | 'excerpt' | 'spotId'> {
  path: string;
}

function describeSession({
  start,
  end,
  topSpeedKn,
  distanceKm,
  typedDistanceKm,
  rig,
}: Session): string {
  const km = distanceKm ?? typedDistanceKm;
  return compact([
    localDate(start, 'UTC'),
    `${Math.round((end - start) / MINUTE)} min`,
    topSpeedKn && formatSpeed(topSpeedKn, 'kn', 1),
    km && `${roundTo(km, 1)} km`,
    rigName(rig),
  ]).join(' · ');
}

async function findTarget(db: Firestore, target: ReportTarget): Promise<TargetContent | null> {
  switch (target.kind) {
    case 'message': {
      const path = `spots/${(await requireSpot(db, target.spotId)).id}/messages/${target.id}`;
      const message = await readDoc(db, path, chatMessageSchema);
      return (
        message && { path, authorId: message.userId, excerpt: message.text, spotId: message.spotId }
      );
    }
    case 'plan': {
      const path = `plans/${target.id}`;
      const plan = await readDoc(db, path, planSchema);
      return plan && { path, authorId: plan.creatorId, excerpt: plan.note, spotId: plan.spotId };
    }
    case 'session': {
      const path = `sessions/${target.id}`;
      const session = await readDoc(db, path, sessionSchema);
      if (session?.isPrivate) return { path, authorId: session.userId, excerpt: '', spotId: null };
      return (
        session && {
          path,
          authorId: session.userId,
          excerpt: describeSession(session),
          spotId: session.spotId,
        }
      );
    }
    case 'spot': {
      const spot = await requireSpot(db, target.id);
      return { path: `spots/${spot.id}`, authorId: null, excerpt: spot.name, spotId: spot.id };
    }
  }
}

export async function readTarget(db: Firestore, target: ReportTarget): Promise<TargetContent> {
  const content = await findTarget(db, target);
  if (!content) throw new Refusal(`That ${target.kind} no longer exists.`);
  return content;
}
