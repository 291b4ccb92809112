import { isFoilRig } from './rig';
import { sessionWindKn, type Rating, type Session } from './session';
import { MINUTE } from './time';

const SHORTEST_EARLIER_STRETCH = 10 * MINUTE;

/** The part of a session ridden on one sail, kite or wing. */
export interface Stretch {
  gearId: string;
  size: number;
  foil: boolean;
  windKn: number | null;
  rating: Rating | null;
}

/** The last rig always counts and takes the rating. An earlier one counts if it lasted 10 minutes. */
export function countedStretches(session: Session): Stretch[] {
  const { earlierRigs, measuredWinds, rig, rating } = session;

  const earlier = earlierRigs.flatMap(({ start, typedWindKn, ...used }, index) => {
    const end = earlierRigs[index + 1]?.start ?? session.rigChangedAt ?? start;
    if (end - start < SHORTEST_EARLIER_STRETCH) return [];
    return { ...used, windKn: typedWindKn ?? measuredWinds[index]?.windKn ?? null, rating: null };
  });
  if (!rig.power) return earlier;

  const windKn = sessionWindKn(session);
  return [
    ...earlier,
    { gearId: rig.power.id, size: rig.power.size, foil: isFoilRig(rig), windKn, rating },
  ];
}
