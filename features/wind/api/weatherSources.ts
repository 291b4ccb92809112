import { collection, limit, query, where } from 'firebase/firestore';
import { forecastSchema, type Forecast } from '~/domain/wind/forecast';
import { stationSchema, type Station } from '~/domain/wind/station';
import { docSource, listSource, type Source } from '~/lib/live/source';

const MAX_STATIONS_PER_SPOT = 20;

export function getForecastSource(spotId: string): Source<Forecast | null> {
  return docSource(`forecastHours/${spotId}`, forecastSchema, 'recent');
}

export function getStationsSource(spotId: string): Source<Station[]> {
  return listSource(
    `stations/${spotId}`,
    stationSchema,
    db =>
      query(
        collection(db, 'stationReadings'),
        where('spotIds', 'array-contains', spotId),
        limit(MAX_STATIONS_PER_SPOT),
      ),
    'recent',
  );
}
