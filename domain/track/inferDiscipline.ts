import { DISCIPLINES, type Discipline } from '../discipline';
import { mainDiscipline, type Profile } from '../profile';

/**
 * Infers the discipline from a recording's sport and name. Watches have no wingfoil sport, so
 * "windsurfing" or "kitesurfing" from a rider who only wingfoils means wing.
 */
export function inferDiscipline(
  description: string,
  profile: Pick<Profile, 'disciplines'>,
): Discipline {
  if (/\bwing/i.test(description)) return 'wing';
  const named = DISCIPLINES.find(
    discipline => discipline !== 'wing' && description.toLowerCase().includes(discipline),
  );
  if (!named) return mainDiscipline(profile);
  return !profile.disciplines.includes(named) && profile.disciplines.includes('wing')
    ? 'wing'
    : named;
}
