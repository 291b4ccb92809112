import type { ReactNode } from 'react';
import { Row, Rows } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { sizeFigure } from '~/domain/gear';
import { rigName } from '~/domain/rig';
import { RATING_NAMES, sessionWindKn, type Session } from '~/domain/session';
import { placeLine } from '~/domain/spot/spot';
import { usePlace, useSpots } from '~/features/spot';
import { useUnit } from '~/hooks/useUnit';
import { dotted, formatClock } from '~/lib/format';
import { LayersIcon, MapPinIcon, RepeatIcon, WindIcon } from '~/lib/icons';
import { describeMeasuredWind } from '../util/describeMeasuredWind';

const TYPED = { title: 'Wind', detail: 'As you entered it' };
const UNKNOWN = {
  title: 'No wind recorded',
  detail: 'Add it, and this session counts in the rig guide',
};

const chip = (knots: number | null | undefined): ReactNode =>
  typeof knots === 'number' && <WindChip knots={knots} />;

interface SessionFactsProps {
  session: Session;
  onOpenSpot(spotId: string): void;
  /** More rows. */
  children?: ReactNode;
}

export function SessionFacts({ session, onOpenSpot, children }: SessionFactsProps): ReactNode {
  const unit = useUnit();
  const spot = useSpots().find(session.spotId);
  const { timeZone } = usePlace(session.spotId);
  const { rig, rating, earlierRigs, rigChangedAt, measuredWinds } = session;
  const measured = measuredWinds[earlierRigs.length];
  const untyped = measured ? describeMeasuredWind(measured, unit, timeZone) : UNKNOWN;

  return (
    <Rows>
      <Row
        icon={LayersIcon}
        title={rigName(rig) || 'No gear linked'}
        detail={dotted(
          !!rigChangedAt && `From ${formatClock(rigChangedAt, timeZone)}`,
          rating ? RATING_NAMES[rating] : 'Not rated',
        )}
      />
      <Row
        icon={WindIcon}
        {...(session.typedWindKn === null ? untyped : TYPED)}
        trailing={chip(sessionWindKn(session))}
      />
      {earlierRigs.map(({ size, start, typedWindKn }, index) => (
        <Row
          key={start}
          icon={RepeatIcon}
          title={`Earlier on the ${sizeFigure(size)}`}
          detail={`From ${formatClock(start, timeZone)}`}
          trailing={chip(typedWindKn ?? measuredWinds[index]?.windKn)}
        />
      ))}
      {children}
      {spot && (
        <Row
          icon={MapPinIcon}
          title={spot.name}
          detail={placeLine(spot)}
          onPress={() => onOpenSpot(spot.id)}
        />
      )}
    </Rows>
  );
}
