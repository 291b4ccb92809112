import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, Figure, Text } from '~/components/ui';
import type { Session } from '~/domain/session';
import { MINUTE } from '~/domain/time';
import { speedFigure, UNIT_SYMBOLS, type SpeedUnit } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { dotted } from '~/lib/format';

interface Stat {
  label: string;
  value: string | null;
  unit: string;
  note?: string;
}

function formatHoursAndMinutes(durationMs: number): string {
  const minutes = Math.round(durationMs / MINUTE);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function buildStats(session: Session, unit: SpeedUnit): Stat[] {
  const { avgHr, maxHr } = session;
  const buildSpeedStat = (label: string, knots: number | null): Stat => ({
    label,
    value: knots === null ? null : speedFigure(knots, unit, 1),
    unit: UNIT_SYMBOLS[unit],
  });
  return [
    buildSpeedStat('Top speed', session.topSpeedKn),
    buildSpeedStat('Alpha 500', session.alpha500Kn),
    buildSpeedStat('Average', session.avgSpeedKn),
    {
      label: 'Distance',
      value: (session.distanceKm ?? session.typedDistanceKm)?.toFixed(1) ?? null,
      unit: 'km',
    },
    { label: 'Time', value: formatHoursAndMinutes(session.end - session.start), unit: 'h' },
    { label: 'Heart rate', value: avgHr?.toFixed(0) ?? null, unit: 'bpm', note: `max ${maxHr}` },
  ];
}

export function SessionStats({ session }: { session: Session }): ReactNode {
  const stats = buildStats(session, useUnit());
  const columnClass = useWindowDimensions().fontScale > 1.2 ? 'min-w-[50%]' : 'min-w-[33%]';
  return (
    <Card className='flex-row flex-wrap gap-y-3'>
      {stats.map(
        ({ label, value, unit, note }) =>
          value !== null && (
            <View
              key={label}
              accessible
              role='group'
              aria-label={dotted(`${label} ${value} ${unit}`, note)}
              className={`${columnClass} gap-0.5 pr-2`}
            >
              <Text variant='label'>{label}</Text>
              <Figure value={value} unit={unit} className='text-[24px] leading-7' />
              {!!note && (
                <Text variant='caption' className='text-xs'>
                  {note}
                </Text>
              )}
            </View>
          ),
      )}
    </Card>
  );
}
