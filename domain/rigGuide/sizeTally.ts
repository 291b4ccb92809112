import type { Discipline } from '../discipline';
import type { LogEntry } from '../logbook/entry';
import type { Tally } from '../tally';

export const BAND_KN = 5;

/** The lower edge of the wind's band: 15 for [15, 20). */
export function bandOf(windKn: number): number {
  return Math.floor(windKn / BAND_KN) * BAND_KN;
}

/**
 * What a session adds to its spot's guide, keyed `discipline_fin|foil_band_hundredthsOfM2`.
 * It counts once per band, with the last size ridden in that band.
 */
export function sizeKeysOf(session: Pick<LogEntry, 'discipline' | 'stretches'>): string[] {
  const keys = new Map<number, string>();
  for (const { windKn, foil, size } of session.stretches) {
    if (windKn === null) continue;
    const band = bandOf(windKn);
    keys.set(
      band,
      [session.discipline, foil ? 'foil' : 'fin', band, Math.round(size * 100)].join('_'),
    );
  }
  return [...keys.values()];
}

export type FoilFilter = 'all' | 'fin' | 'foil';

export interface SizeCount {
  band: number;
  size: number;
  count: number;
}

/** Smallest size first. */
export function readSizeTally(
  tally: Tally,
  discipline: Discipline,
  filter: FoilFilter,
): SizeCount[] {
  return Object.entries(tally)
    .flatMap(([key, count]) => {
      const [itsDiscipline, kind, band, size] = key.split('_');
      const wanted = itsDiscipline === discipline && (filter === 'all' || filter === kind);
      return wanted ? { band: Number(band), size: Number(size) / 100, count } : [];
    })
    .sort((a, b) => a.size - b.size);
}
