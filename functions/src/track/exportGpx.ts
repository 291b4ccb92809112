import { gzipSync } from 'node:zlib';
import escape from 'lodash/escape';
import type { InputOf } from '~/domain/callable';
import type { Discipline } from '~/domain/discipline';
import { sessionSchema } from '~/domain/session';
import { exportGpxContract } from '~/domain/track/contracts';
import { getFixes, trimSamples, type Fix, type Sample } from '~/domain/track/recording';
import { readDoc } from '../lib/read';
import type { Server } from '../server';
import { findSpot } from '../spot/findSpot';
import { requireTrackedSession } from './requireTrackedSession';
import { readTrack } from './trackStore';

function formatTrackPoint({ t, lat, lon, speedMps, heartRate }: Fix): string {
  const values =
    (heartRate === null ? '' : `<tpx:hr>${heartRate}</tpx:hr>`) +
    (speedMps === null ? '' : `<tpx:speed>${speedMps.toFixed(3)}</tpx:speed>`);
  const extensions =
    values &&
    `<extensions><tpx:TrackPointExtension>${values}</tpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${new Date(t).toISOString()}</time>${extensions}</trkpt>`;
}

export function formatGpx(
  samples: readonly Sample[],
  name: string,
  discipline: Discipline,
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Rigcall" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">',
    `<trk><name>${escape(name)}</name><type>${discipline}</type><trkseg>`,
    ...getFixes(samples).map(formatTrackPoint),
    '</trkseg></trk></gpx>\n',
  ].join('\n');
}

export async function exportGpx(
  { db }: Server,
  { sessionId, includeTrimmed }: InputOf<typeof exportGpxContract>,
  userId: string,
): Promise<{ gzipBase64: string }> {
  const session = requireTrackedSession(
    await readDoc(db, `sessions/${sessionId}`, sessionSchema),
    userId,
  );
  const [samples, spot] = await Promise.all([
    readTrack(db, sessionId),
    findSpot(db, session.spotId),
  ]);
  const gpx = formatGpx(
    includeTrimmed ? samples : trimSamples(samples, session, session.track),
    spot?.name ?? 'Session',
    session.discipline,
  );
  return { gzipBase64: gzipSync(gpx).toString('base64') };
}
