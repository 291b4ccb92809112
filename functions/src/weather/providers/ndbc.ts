import { stationReportSchema, type StationReport } from '~/domain/wind/station';
import { convertToKnots, parseNumberField } from './numberField';

/** Parses `latest_obs.txt`: whitespace-separated columns, speeds in m/s, times in UTC. */
export function parseNdbcText(text: string): StationReport[] {
  if (!text.startsWith('#STN')) throw new Error('NDBC file has no header row starting with "#STN"');
  return text.split('\n').flatMap(line => {
    const [id, lat, lon, year, month, day, hour, minute, direction, speed, gust] = line
      .trim()
      .split(/\s+/);
    const report = {
      id: `ndbc-${id}`,
      source: 'ndbc',
      name: `NOAA station ${id}`,
      lat: parseNumberField(lat),
      lon: parseNumberField(lon),
      reading: {
        at: Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`),
        windKn: convertToKnots(parseNumberField(speed), 'ms'),
        gustKn: convertToKnots(parseNumberField(gust), 'ms'),
        dirDeg: parseNumberField(direction),
      },
    };
    return stationReportSchema.safeParse(report).data ?? [];
  });
}
