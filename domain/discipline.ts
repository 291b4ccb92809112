import { z } from 'zod';

export const DISCIPLINES = ['windsurf', 'kite', 'wing'] as const;
export const disciplineSchema = z.enum(DISCIPLINES);
export type Discipline = z.infer<typeof disciplineSchema>;

export const DISCIPLINE_NAMES: Record<Discipline, string> = {
  windsurf: 'Windsurf',
  kite: 'Kite',
  wing: 'Wing',
};

/** What catches the wind in each discipline. */
export const POWER_TYPES = { windsurf: 'sail', kite: 'kite', wing: 'wing' } as const;

/** "Windsurf, kite, wing". */
export function disciplineList(disciplines: readonly Discipline[]): string {
  return disciplines.map((name, index) => (index ? name : DISCIPLINE_NAMES[name])).join(', ');
}
