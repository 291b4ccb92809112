import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen, WindField } from '~/components/form';
import { orBlank } from '~/domain/number';
import type { Presence } from '~/domain/presence';
import { rigChoiceSchema, type Rig } from '~/domain/rig';
import { typedWind } from '~/domain/units';
import { RigField } from '~/features/gear';
import { useUnit } from '~/hooks/useUnit';
import { RepeatIcon } from '~/lib/icons';

interface ChangeRigFormProps {
  presence: Presence;
  advice: ReactNode;
  onSubmit(rig: Rig, typedWindKn: number | null): Promise<unknown>;
}

export function ChangeRigForm({ presence, advice, onSubmit }: ChangeRigFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(
      z.object({ choice: rigChoiceSchema, wind: orBlank(typedWind(useUnit())) }),
    ),
    defaultValues: { choice: rigChoiceSchema.parse(presence), wind: '' },
  });
  return (
    <FormScreen
      leavesFreely
      title='Change rig'
      subtitle={presence.returnBy ? 'You stay live, and your check-in stands' : 'You stay live'}
      form={form}
      submit={{ label: 'Use this rig', icon: RepeatIcon }}
      onSubmit={({ choice, wind }) => onSubmit(choice.rig, wind)}
    >
      {advice}
      <RigField name='choice' keepsDiscipline />
      <WindField
        name='wind'
        label='Wind now (optional)'
        hint='If you give one, this rig counts in the guide at that wind.'
      />
    </FormScreen>
  );
}
