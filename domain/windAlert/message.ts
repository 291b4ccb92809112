import { formatInTimeZone } from 'date-fns-tz';
import { pieceName, sizeFigure } from '../gear';
import { roundTo } from '../number';
import type { Push } from '../push';
import type { RigCall } from '../rigCall/call';
import type { Spot } from '../spot/spot';
import { localDate } from '../time';
import { formatSpeed, type SpeedUnit } from '../units';
import { formatWind, type MeasuredWind } from '../wind/sample';

interface AlertMessageInput {
  spot: Spot;
  wind: MeasuredWind;
  call: RigCall;
  unit: SpeedUnit;
  now: number;
}

function formatRigAdvice(call: RigCall): string {
  switch (call.verdict) {
    case 'tooLight':
      return 'Too light to ride.';
    case 'tooStrong':
      return 'Dangerously strong.';
    case 'nothingFits':
      return `You would need about ${sizeFigure(roundTo(call.idealM2, 1))} m².`;
    case 'rig':
      return `Rig your ${pieceName(call.item)}.`;
  }
}

export function formatAlertMessage({
  spot,
  wind,
  call,
  unit,
  now,
}: AlertMessageInput): Pick<Push, 'title' | 'body'> {
  const { name, timeZone } = spot;
  const isToday = localDate(wind.at, timeZone) === localDate(now, timeZone);
  const day = isToday ? 'today' : `on ${formatInTimeZone(wind.at, timeZone, 'EEEE')}`;
  const clock = formatInTimeZone(wind.at, timeZone, 'HH:mm');
  const isReading = wind.source === 'station';
  return {
    title: `${name}: ${formatSpeed(wind.windKn, unit)} ${isReading ? 'now' : day}`,
    body: `${isReading ? 'Measured at' : 'Forecast for'} ${clock} local time: ${formatWind(wind, unit)}. ${formatRigAdvice(call)}`,
  };
}
