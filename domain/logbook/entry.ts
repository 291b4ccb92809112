import type { Discipline } from '../discipline';
import type { Rig } from '../rig';
import type { Session } from '../session';
import type { Spot } from '../spot/spot';
import { countedStretches, type Stretch } from '../stretch';

/** What the server remembers of a session. Everything derived is a function of a rider's entries. */
export interface LogEntry {
  id: string;
  spotId: string | null;
  discipline: Discipline;
  /** The rider's weight when the session was first logged. */
  weightKg: number;
  start: number;
  end: number;
  rig: Rig;
  stretches: Stretch[];
}

export function toLogEntry(session: Session, spot: Spot | null, weightKg: number): LogEntry {
  const { id, discipline, start, end, rig } = session;
  return {
    id,
    spotId: spot?.id ?? null,
    discipline,
    weightKg,
    start,
    end,
    rig,
    stretches: countedStretches(session),
  };
}
