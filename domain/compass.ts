export const SECTORS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** The index in SECTORS of where the wind comes from. North is [337.5°, 22.5°). */
export function sectorOf(dirDeg: number): number {
  return Math.floor(((dirDeg + 22.5) % 360) / 45);
}

export function sectorName(dirDeg: number): string {
  return SECTORS[sectorOf(dirDeg)] ?? SECTORS[0];
}
