import { withoutId } from '~/domain/id';
import { createPlan } from '~/domain/plan';
import { DAY, floorToInterval, HOUR, MINUTE } from '~/domain/time';
import { createAlertEntry } from '~/domain/windAlert/alert';
import { sendMessage } from '~/functions/src/chat/sendMessage';
import { reportContent } from '~/functions/src/moderation/reportContent';
import { joinPlan } from '~/functions/src/plan/joinPlan';
import type { Server } from '~/functions/src/server';
import { DEMO_LOGINS, DEMO_SPOTS } from './riders';

const MESSAGES: [userId: string, minutesAgo: number, text: string][] = [
  ['demo-C', 1300, 'Forecast looks good for tomorrow. Anyone driving from town?'],
  ['demo-windsurfer', 1290, 'I am, with room for one more board.'],
  ['demo-J', 200, 'Cheap sails, message me for a price list'],
  ['demo-B', 95, 'Gusty inside, much cleaner past the buoys.'],
  ['demo-A', 6, 'Just changed down to the 4.5. It is still picking up.'],
];

/** Adds demo chat messages, plans, alerts and a report. */
export async function seedCommunity(server: Server): Promise<void> {
  const { db, now } = server;
  const spotId = DEMO_SPOTS.valdevaqueros;
  for (const [userId, minutesAgo, text] of MESSAGES) {
    await sendMessage(
      { ...server, now: () => now() - minutesAgo * MINUTE },
      { id: `${userId}-message`, spotId, text },
      userId,
    );
  }
  await reportContent(
    server,
    { target: { kind: 'message', id: 'demo-J-message', spotId }, reason: 'spam' },
    'demo-B',
  );

  const plan = createPlan({
    id: 'demo-plan',
    spotId,
    startsAt: floorToInterval(now(), DAY) + DAY + 13 * HOUR,
    note: 'Afternoon session. Meet at the dune car park.',
    creatorId: 'demo-C',
    creatorName: 'Demo rider C',
  });
  await db.doc(`plans/${plan.id}`).set(withoutId(plan));
  for (const userId of ['demo-A', 'demo-D'])
    await joinPlan(server, { planId: plan.id, isJoining: true }, userId);

  for (const { id: userId } of DEMO_LOGINS) {
    const alert = {
      ...createAlertEntry({ id: `${userId}-alert`, userId, spotId }),
      minKn: 18,
      dirs: [1, 2, 3],
      fromHour: 10,
      toHour: 19,
    };
    await db.doc(`windAlerts/${alert.id}`).set(withoutId(alert));
  }
}
