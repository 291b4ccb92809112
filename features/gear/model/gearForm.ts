import { z } from 'zod';
import { DISCIPLINES, POWER_TYPES, type Discipline } from '~/domain/discipline';
import { GEAR_NAMES, gearSchema, SIZE_SYMBOLS, sizeScale, type GearType } from '~/domain/gear';
import { typedNumber } from '~/domain/number';

/** A sail, kite or wing settles its own discipline. */
export function disciplineOf(type: GearType): Discipline | undefined {
  return DISCIPLINES.find(discipline => POWER_TYPES[discipline] === type);
}

const typedSchema = gearSchema
  .pick({ type: true, discipline: true, label: true, retired: true })
  .extend({ size: z.string(), byLength: z.boolean() });
type Typed = z.infer<typeof typedSchema>;

export function scaleOf({
  type,
  discipline,
  byLength,
}: Pick<Typed, 'type' | 'discipline' | 'byLength'>): ReturnType<typeof sizeScale> {
  return sizeScale(type, byLength && discipline === 'kite');
}

export const gearFormSchema = typedSchema.transform((typed, context) => {
  const { type, label, retired } = typed;
  const scale = scaleOf(typed);
  const size = typedNumber(
    `a ${GEAR_NAMES[type].toLowerCase()} size`,
    scale,
    SIZE_SYMBOLS[scale.unit],
  ).safeParse(typed.size);
  if (!size.success) {
    context.addIssue({ code: 'custom', path: ['size'], message: size.error.issues[0]?.message });
    return z.NEVER;
  }
  return {
    type,
    label,
    retired,
    discipline: disciplineOf(type) ?? typed.discipline,
    size: size.data,
    sizeUnit: scale.unit,
  };
});

export type GearValues = z.output<typeof gearFormSchema>;
