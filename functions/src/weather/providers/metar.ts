import { parse } from 'csv-parse/sync';
import { stationReportSchema, type StationReport } from '~/domain/wind/station';
import { parseNumberField } from './numberField';

/** Parses the METAR cache file. Some versions of the file have status lines before the header. */
export function parseMetarCsv(csv: string): StationReport[] {
  const headerIndex = csv.indexOf('raw_text,');
  if (headerIndex < 0) throw new Error('METAR file has no header row starting with "raw_text"');
  const rows = parse<Record<string, string>>(csv.slice(headerIndex), {
    columns: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
  });
  return rows.flatMap(row => {
    const report = {
      id: `metar-${row.station_id}`,
      source: 'metar',
      name: `${row.station_id} airport`,
      lat: parseNumberField(row.latitude),
      lon: parseNumberField(row.longitude),
      reading: {
        at: Date.parse(row.observation_time ?? ''),
        windKn: parseNumberField(row.wind_speed_kt),
        gustKn: parseNumberField(row.wind_gust_kt),
        // North is 360. The value 0 means calm or variable.
        dirDeg: parseNumberField(row.wind_dir_degrees) || null,
      },
    };
    return stationReportSchema.safeParse(report).data ?? [];
  });
}
