import type { ReactNode } from 'react';
import { Section } from '~/components/Screen';
import { Row, Rows } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { HOUR, MINUTE } from '~/domain/time';
import { speedRange, UNIT_SYMBOLS } from '~/domain/units';
import type { AlertEntry } from '~/domain/windAlert/alert';
import { usePlace } from '~/features/spot';
import { ForecastCredit, useOpenSpot } from '~/features/wind';
import { useNow } from '~/hooks/useNow';
import { useUnit } from '~/hooks/useUnit';
import { formatMoment, plural } from '~/lib/format';
import { WindIcon } from '~/lib/icons';
import { useMatchingPeriods } from '../hooks/useMatchingPeriods';

const MAX_PERIOD_COUNT = 4;

export function AlertPreview({ alert }: { alert: AlertEntry }): ReactNode {
  const unit = useUnit();
  const now = useNow(MINUTE);
  const { timeZone } = usePlace(alert.spotId);
  const periods = useMatchingPeriods(alert);
  useOpenSpot(alert.spotId);
  if (!periods) return null;
  return (
    <Section title='Next matching hours'>
      <Rows>
        {!periods.length && (
          <Row
            icon={WindIcon}
            title='None in the next 3 days'
            detail='You get a push when that changes.'
          />
        )}
        {periods.slice(0, MAX_PERIOD_COUNT).map(({ start, end, windKn }) => (
          <Row
            key={start}
            title={formatMoment(start, timeZone, now)}
            detail={`For ${plural((end - start) / HOUR, 'hour')}`}
            trailing={
              <WindChip
                knots={windKn.max}
                text={`${speedRange(windKn, unit)} ${UNIT_SYMBOLS[unit]}`}
              />
            }
          />
        ))}
      </Rows>
      <ForecastCredit />
    </Section>
  );
}
