import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField, FormScreen, SwitchField, TextField } from '~/components/form';
import { optionsOf } from '~/components/ui';
import { DISCIPLINE_NAMES, DISCIPLINES } from '~/domain/discipline';
import { GEAR_NAMES, GEAR_TYPES, SIZE_SYMBOLS } from '~/domain/gear';
import { disciplineOf, gearFormSchema, scaleOf, type GearValues } from '../model/gearForm';

const MEASURES = [
  { value: true, label: 'Length, cm' },
  { value: false, label: 'Volume, litres' },
];

interface GearFormProps {
  /** A new item has no size yet. */
  item: Pick<GearValues, 'type' | 'discipline'> & Partial<GearValues>;
  onSubmit(values: GearValues): Promise<unknown>;
}

export function GearForm({ item, onSubmit }: GearFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(gearFormSchema),
    defaultValues: {
      type: item.type,
      discipline: item.discipline,
      label: item.label ?? '',
      size: String(item.size ?? ''),
      byLength: item.sizeUnit !== 'l',
      retired: item.retired ?? false,
    },
  });
  const [type, discipline, byLength] = useWatch({
    control: form.control,
    name: ['type', 'discipline', 'byLength'],
  });

  return (
    <FormScreen
      title={item.size ? 'Edit gear' : 'Add gear'}
      form={form}
      submit={{ label: 'Save' }}
      onSubmit={onSubmit}
    >
      <ChoiceField name='type' label='Type' options={optionsOf(GEAR_TYPES, GEAR_NAMES)} />
      {!disciplineOf(type) && (
        <ChoiceField
          name='discipline'
          label='Discipline'
          options={optionsOf(DISCIPLINES, DISCIPLINE_NAMES)}
        />
      )}
      {type === 'board' && discipline === 'kite' && (
        <ChoiceField name='byLength' label='Measured by' options={MEASURES} />
      )}
      <TextField
        name='size'
        label='Size'
        unit={SIZE_SYMBOLS[scaleOf({ type, discipline, byLength }).unit]}
        hint={type === 'foil' ? 'The area of the front wing.' : undefined}
      />
      <TextField
        name='label'
        label='Brand and model'
        autoCapitalize='words'
        autoCorrect={false}
        hint='Optional. Other riders see it when you go live.'
      />
      {!!item.size && (
        <SwitchField
          name='retired'
          label='Retired'
          hint='Hidden when you pick a rig. Its sessions stay.'
        />
      )}
    </FormScreen>
  );
}
