import { formatInTimeZone } from 'date-fns-tz';
import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { CountChart } from '~/components/chart/CountChart';
import { Section } from '~/components/Screen';
import { Card, Text } from '~/components/ui';
import type { Summary } from '~/domain/logbook/summary';
import { WEEKDAY_NAMES } from '~/domain/time';
import { speedFigure, UNIT_SYMBOLS } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { plural } from '~/lib/format';
import { CombinationChart } from './CombinationChart';

const MONTH_NAMES = times(12, month => formatInTimeZone(Date.UTC(2000, month), 'UTC', 'MMMM'));

function FastestCombination({ combinations }: Pick<Summary, 'combinations'>): ReactNode {
  const unit = useUnit();
  const fastest = maxBy(combinations, 'topSpeedKn');
  if (!fastest?.topSpeedKn) return null;
  return (
    <Card role='group' aria-label='Your fastest combination' className='border-primary bg-tint'>
      <Text variant='label' className='text-primary'>
        Your fastest combination
      </Text>
      <Text variant='hero'>
        {speedFigure(fastest.topSpeedKn, unit, 1)}
        <Text variant='heading' className='tracking-normal'>
          {' '}
          {UNIT_SYMBOLS[unit]}
        </Text>
      </Text>
      <Text variant='strong'>{fastest.name}</Text>
      <Text variant='caption'>{plural(fastest.sessions, 'session')}</Text>
    </Card>
  );
}

export function InsightCharts({ summary }: { summary: Summary }): ReactNode {
  const { combinations, sessionsByMonth, sessionsByWeekday } = summary;
  return (
    <>
      <FastestCombination combinations={combinations} />
      <Section title='Top speed per combination'>
        <CombinationChart
          combinations={combinations}
          metric='topSpeedKn'
          emptyText='Link gear to a session with a track to compare combinations.'
        />
      </Section>
      <Section title='Sessions by month'>
        <Card className='pl-1.5'>
          <CountChart
            columns={MONTH_NAMES.map((name, index) => ({
              name,
              label: name.charAt(0),
              count: sessionsByMonth[index] ?? 0,
            }))}
          />
        </Card>
      </Section>
      <Section title='Sessions by weekday'>
        <Card className='pl-1.5'>
          <CountChart
            columns={WEEKDAY_NAMES.map((name, index) => ({
              name,
              label: name,
              count: sessionsByWeekday[index] ?? 0,
            }))}
          />
        </Card>
      </Section>
      <Section title='Alpha 500 per combination'>
        <CombinationChart
          combinations={combinations}
          metric='alpha500Kn'
          emptyText='No Alpha yet. It takes a run of 500 m or more, with a turn, that ends within 50 m of its start.'
        />
      </Section>
    </>
  );
}
