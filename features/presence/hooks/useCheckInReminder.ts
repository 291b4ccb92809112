import { useEffect } from 'react';
import { MINUTE } from '~/domain/time';
import { usePermission } from '~/features/permission';
import { usePlace } from '~/features/spot';
import { useRider } from '~/hooks/useRider';
import { formatClock } from '~/lib/format';
import { useServices } from '~/services';
import { useLatestPresence } from '../api/useMyPresence';

const LEAD = 10 * MINUTE;

/** Keeps the phone's reminder in step with the return time. */
export function useCheckInReminder(): void {
  const { reminder, crashLog } = useServices();
  const { clock } = useRider();
  const { status } = usePermission('push');
  const latest = useLatestPresence().data;
  const known = latest !== undefined;
  const { returnBy, spotId } = latest?.endedAt === null ? latest : { returnBy: null, spotId: '' };
  const { timeZone } = usePlace(spotId);

  useEffect(() => {
    if (!known) return;
    function schedule(): void {
      const wait = (returnBy ?? 0) - LEAD - clock.now();
      const title = `You are due back at ${formatClock(returnBy ?? 0, timeZone)}`;
      const body = `Tap "I'm back" or Extend, or riders nearby will see you as overdue.`;
      reminder
        .set(wait > 0 ? { at: Date.now() + wait, title, body, spotId } : null)
        .catch(crashLog.record);
    }
    schedule();
    return clock.subscribe(schedule);
  }, [known, returnBy, spotId, timeZone, status, reminder, crashLog, clock]);
}
