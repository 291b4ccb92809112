import { editProfile } from '~/features/account';
import { sendMessage } from '~/features/chat';
import { removeGear, saveGear } from '~/features/gear';
import { cancelPlan, joinPlan, savePlan } from '~/features/plan';
import { closeOffer, endPresence, goLive, settleCheckIn, switchRig } from '~/features/presence';
import { removeSession, saveSession } from '~/features/session';
import { removeAlert, saveAlert } from '~/features/windAlert';
import type { Job } from '~/lib/outbox/job';

/** Every kind of item that an outbox may hold. */
export const JOBS: Job[] = [
  editProfile,
  saveGear,
  removeGear,
  goLive,
  switchRig,
  endPresence,
  closeOffer,
  settleCheckIn,
  saveSession,
  removeSession,
  saveAlert,
  removeAlert,
  sendMessage,
  savePlan,
  joinPlan,
  cancelPlan,
];
