import type { Discipline } from '~/domain/discipline';

export const DEMO_SPOTS = {
  valdevaqueros: 'osm-w186110526',
  losLances: 'osm-w1465288739',
  torbole: 'osm-w88194683',
  hoodRiver: 'osm-n9792902644',
  klitmoller: 'gn-e298476243',
};

export interface DemoRider {
  id: string;
  name: string;
  discipline: Discipline;
  weightKg: number;
  foils?: boolean;
  moderator?: boolean;
}

const CROWD: [Discipline, number, boolean?][] = [
  ['windsurf', 68],
  ['kite', 72],
  ['windsurf', 92],
  ['wing', 76],
  ['kite', 88],
  ['wing', 85],
  ['windsurf', 74, true],
  ['kite', 61],
  ['wing', 66],
  ['windsurf', 83],
];

/** The seasoned riders that the sign-in chooser offers. */
export const DEMO_LOGINS: DemoRider[] = [
  { id: 'demo-windsurfer', name: 'Demo windsurfer', discipline: 'windsurf', weightKg: 80 },
  { id: 'demo-kiter', name: 'Demo kiter', discipline: 'kite', weightKg: 75 },
  { id: 'demo-wingfoiler', name: 'Demo wingfoiler', discipline: 'wing', weightKg: 58 },
  {
    id: 'demo-moderator',
    name: 'Demo moderator',
    discipline: 'windsurf',
    weightKg: 71,
    moderator: true,
  },
];

export const DEMO_CROWD = CROWD.map(([discipline, weightKg, foils], index): DemoRider => {
  const letter = String.fromCharCode(65 + index);
  return { id: `demo-${letter}`, name: `Demo rider ${letter}`, discipline, weightKg, foils };
});
