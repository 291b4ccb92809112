import pick from 'lodash/pick';
import { sessionWindKn, type Session } from '../session';
import { countedStretches, type Stretch } from '../stretch';
import { localDate } from '../time';

/** The fields of a session that the server keeps. All derived data is a function of a user's entries. */
export interface LogEntry extends Pick<
  Session,
  | 'id'
  | 'spotId'
  | 'discipline'
  | 'start'
  | 'end'
  | 'rig'
  | 'isPrivate'
  | 'isStruck'
  | 'distanceKm'
  | 'topSpeedKn'
  | 'alpha500Kn'
> {
  /** The user's weight when the session was first logged. */
  weightKg: number;
  /** The start date in the spot's time zone, `yyyy-MM-dd`. */
  date: string;
  stretches: Stretch[];
  windKn: number | null;
  hasTrack: boolean;
  deviceName: string | null;
}

interface EntryContext {
  /** The session's spot after following merges. */
  spotId: string | null;
  timeZone: string;
  weightKg: number;
}

export function toLogEntry(
  session: Session,
  { spotId, timeZone, weightKg }: EntryContext,
): LogEntry {
  const { track } = session;
  return {
    ...pick(
      session,
      'id',
      'discipline',
      'start',
      'end',
      'rig',
      'isPrivate',
      'isStruck',
      'topSpeedKn',
      'alpha500Kn',
    ),
    spotId,
    weightKg,
    date: localDate(session.start, timeZone),
    stretches: countedStretches(session),
    windKn: sessionWindKn(session),
    distanceKm: session.distanceKm ?? session.typedDistanceKm,
    hasTrack: track !== null,
    deviceName: track?.deviceName?.startsWith('Garmin') ? track.deviceName : null,
  };
}
