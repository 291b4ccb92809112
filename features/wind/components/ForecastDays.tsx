import { formatInTimeZone } from 'date-fns-tz';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SpeedChart } from '~/components/chart/SpeedChart';
import { EmptyState } from '~/components/EmptyState';
import { CacheAge, Unloaded } from '~/components/Loaded';
import { Card, Segmented, Text } from '~/components/ui';
import type { Spot } from '~/domain/spot/spot';
import { localDate, MINUTE } from '~/domain/time';
import {
  getDefaultDay,
  getUpcomingHours,
  groupHoursByDay,
  type ForecastHour,
} from '~/domain/wind/forecast';
import { useNow } from '~/hooks/useNow';
import { dotted, formatAge, formatAxisTimes, zoneName } from '~/lib/format';
import { WindIcon } from '~/lib/icons';
import { useForecast } from '../api/useForecast';
import { ForecastRows } from './ForecastRows';
import { WeatherCredits } from './WeatherCredits';

interface ForecastDaysProps {
  spot: Spot;
  getSizeLabel(hour: ForecastHour): string;
  renderDaySummary(daylightHours: ForecastHour[]): ReactNode;
}

function DayChart({ hours, timeZone }: { hours: ForecastHour[]; timeZone: string }): ReactNode {
  const first = hours[0];
  const last = hours.at(-1);
  if (!first || !last || first === last) return null;
  return (
    <Card className='pl-1.5'>
      <SpeedChart
        label='Chart of wind and gusts. The values follow.'
        speedsKn={hours.map(({ windKn }) => windKn)}
        gustsKn={hours.map(({ gustKn, windKn }) => gustKn ?? windKn)}
        timeLabels={formatAxisTimes({ start: first.at, end: last.at }, timeZone)}
      />
    </Card>
  );
}

export function ForecastDays({
  spot,
  getSizeLabel,
  renderDaySummary,
}: ForecastDaysProps): ReactNode {
  const { timeZone } = spot;
  const now = useNow(MINUTE);
  const forecast = useForecast(spot.id);
  const days = useMemo(
    () => groupHoursByDay(getUpcomingHours(forecast.hours, now), spot),
    [forecast.hours, now, spot],
  );
  const [selectedDate, setSelectedDate] = useState<string>();
  const day = days.find(({ date }) => date === selectedDate) ?? getDefaultDay(days);

  if (forecast.data === undefined) return <Unloaded of={forecast} />;
  if (!forecast.data || !day)
    return (
      <EmptyState
        icon={WindIcon}
        title='No forecast yet'
        text='It shows here as soon as the weather service answers.'
      />
    );

  const today = localDate(now, timeZone);
  const options = days.map(({ date }) => ({
    value: date,
    label: date === today ? 'Today' : formatInTimeZone(Date.parse(date), 'UTC', 'EEE'),
  }));
  return (
    <>
      <View>
        <Segmented label='Day' options={options} value={day.date} onChange={setSelectedDate} />
        <Text variant='caption'>
          {dotted(`Updated ${formatAge(forecast.data.fetchedAt, now)}`, zoneName(timeZone, now))}
        </Text>
      </View>
      <CacheAge of={forecast} />
      {renderDaySummary(day.hours.filter(({ isDaylight }) => isDaylight))}
      <DayChart hours={day.hours} timeZone={timeZone} />
      <ForecastRows hours={day.hours} timeZone={timeZone} getSizeLabel={getSizeLabel} />
      <WeatherCredits spot={spot} />
    </>
  );
}
