import { createSample, type Sample } from '~/domain/track/recording';
import { decodeGzipJson, encodeGzipJson } from '../lib/gzipJson';

// Format 1: gzip of a JSON array of columns in this order. Each value is scaled, rounded, and
// stored as the difference from the previous non-null value of its column.
const COLUMN_SCALES: [keyof Sample, number][] = [
  ['t', 1],
  ['lat', 1e7],
  ['lon', 1e7],
  ['speedMps', 1000],
  ['heartRate', 1],
];

export function encodeTrack(samples: readonly Sample[]): Buffer {
  const columns = COLUMN_SCALES.map(([field, scale]) => {
    let previous = 0;
    return samples.map(sample => {
      const value = sample[field];
      if (value === null) return null;
      const delta = Math.round(value * scale) - previous;
      previous += delta;
      return delta;
    });
  });
  return encodeGzipJson(columns).gzip;
}

export function decodeTrack(gzip: Buffer): Sample[] {
  const columns = decodeGzipJson<(number | null)[][]>({ format: 1, gzip });
  const samples = (columns[0] ?? []).map(() => createSample({ t: 0 }));
  COLUMN_SCALES.forEach(([field, scale], columnIndex) => {
    let total = 0;
    samples.forEach((sample, index) => {
      const delta = columns[columnIndex]?.[index] ?? null;
      if (delta === null) return;
      total += delta;
      sample[field] = total / scale;
    });
  });
  return samples;
}
