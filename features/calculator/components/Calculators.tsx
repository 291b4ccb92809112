import { zodResolver } from '@hookform/resolvers/zod';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextField, WindField } from '~/components/form';
import { Card, Text } from '~/components/ui';
import {
  calculateFinCm,
  calculateFoilCm2,
  calculatePowerM2,
  calculateWingChartM2,
  CALCULATOR_WIND_KN,
} from '~/domain/calculator';
import { POWER_TYPES, type Discipline } from '~/domain/discipline';
import { GEAR_NAMES, sizeFigure } from '~/domain/gear';
import { clamp, isWithin } from '~/domain/number';
import { mainDiscipline } from '~/domain/profile';
import { formatSpeed, speedFigure } from '~/domain/units';
import { DisciplineSwitch, useProfile } from '~/features/account';
import { piecesFor, useQuiver, useSummary } from '~/features/gear';
import { useUnit } from '~/hooks/useUnit';
import {
  boardLitresSchema,
  createCalculatorSchema,
  type CalculatorInputs,
} from '../model/calculatorForm';

const DEFAULT_WIND_KN = 18;
const DEFAULT_BOARD_LITRES = 110;

interface ResultProps {
  label: string;
  /** Undefined while an input is invalid. */
  value: string | undefined;
  unit: string;
  notes?: (string | false | undefined)[];
}

function Result({ label, value = '–', unit, notes = [] }: ResultProps): ReactNode {
  return (
    <Card role='group' aria-label={label} className='border-primary bg-tint'>
      <Text variant='label' className='text-primary'>
        {label}
      </Text>
      <Text variant='display' className='text-3xl'>
        {value}
        <Text variant='strong' className='tracking-normal'>
          {' '}
          {unit}
        </Text>
        <Text className='tracking-normal text-subtle'> (guidance)</Text>
      </Text>
      {compact(notes).map(note => (
        <Text key={note} variant='caption'>
          {note}
        </Text>
      ))}
    </Card>
  );
}

function PowerResult({
  discipline,
  inputs,
}: {
  discipline: Discipline;
  inputs?: CalculatorInputs;
}): ReactNode {
  const unit = useUnit();
  const label = `${GEAR_NAMES[POWER_TYPES[discipline]]} size`;
  if (!inputs) return <Result label={label} value={undefined} unit='m²' />;
  const { weightKg, windKn } = inputs;
  const notes = [
    discipline === 'wing' &&
      `Makers’ charts suggest about ${sizeFigure(calculateWingChartM2(weightKg, windKn))} m².`,
    !isWithin(windKn, CALCULATOR_WIND_KN) &&
      `Worked out for ${formatSpeed(clamp(windKn, CALCULATOR_WIND_KN), unit)}, the limit of this formula.`,
  ];
  return (
    <Result
      label={label}
      value={sizeFigure(calculatePowerM2(discipline, weightKg, windKn))}
      unit='m²'
      notes={notes}
    />
  );
}

export function Calculators(): ReactNode {
  const unit = useUnit();
  const profile = useProfile();
  const [discipline, setDiscipline] = useState(mainDiscipline(profile));
  const sessionsByGear = useSummary().data?.sessionsByGear;
  const usualBoard = maxBy(
    piecesFor(useQuiver().data ?? [], 'windsurf', 'board'),
    ({ id }) => sessionsByGear?.[id] ?? 0,
  );
  const schema = createCalculatorSchema(unit);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema.extend({ boardLitres: boardLitresSchema })),
    values: {
      weightKg: String(profile.weightKg),
      windKn: speedFigure(DEFAULT_WIND_KN, unit),
      boardLitres: String(usualBoard?.size ?? DEFAULT_BOARD_LITRES),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control: form.control });
  const inputs = schema.safeParse(values).data;
  const boardLitres = boardLitresSchema.safeParse(values.boardLitres).data;
  const finCm =
    inputs && boardLitres ? calculateFinCm(inputs.weightKg, boardLitres, inputs.windKn) : 0;

  return (
    <FormProvider {...form}>
      <DisciplineSwitch value={discipline} onChange={setDiscipline} />
      <View className='flex-row flex-wrap gap-3'>
        <TextField name='weightKg' label='Weight' unit='kg' className='grow basis-24' />
        <WindField name='windKn' label='Wind' className='grow basis-24' />
        {discipline === 'windsurf' && (
          <TextField name='boardLitres' label='Board' unit='l' className='grow basis-24' />
        )}
      </View>
      <PowerResult discipline={discipline} inputs={inputs} />
      {discipline === 'windsurf' && (
        <Result
          label='Fin length'
          value={finCm > 0 ? sizeFigure(finCm, 'cm') : undefined}
          unit='cm'
        />
      )}
      <Result
        label='Foil front wing'
        value={inputs && sizeFigure(calculateFoilCm2(inputs.weightKg, inputs.windKn), 'cm2')}
        unit='cm²'
      />
      <Text variant='caption'>
        These are rules of thumb. A spot’s rig call also learns from logged sessions.
      </Text>
    </FormProvider>
  );
}
