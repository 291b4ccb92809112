import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen, MomentField, SwitchField, WindField } from '~/components/form';
import { Button } from '~/components/ui';
import type { Discipline } from '~/domain/discipline';
import type { RigChoice } from '~/domain/rig';
import { HOUR, MINUTE } from '~/domain/time';
import { RigField } from '~/features/gear';
import { PermissionNotice } from '~/features/permission';
import { useTimeZones } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { useUnit } from '~/hooks/useUnit';
import { dotted, zoneName } from '~/lib/format';
import { RadioIcon, ShieldCheckIcon } from '~/lib/icons';
import { goLiveSchema, type GoLiveValues } from '../model/goLiveForm';
import { DetectedSpotField } from './DetectedSpotField';

const QUARTER = 15 * MINUTE;

interface GoLiveFormProps {
  spotId: string | null;
  choice: RigChoice;
  renderAdvice(spotId: string, discipline: Discipline): ReactNode;
  onSubmit(values: GoLiveValues): Promise<unknown>;
}

export function GoLiveForm({
  spotId: firstSpotId,
  choice,
  renderAdvice,
  onSubmit,
}: GoLiveFormProps): ReactNode {
  const now = useNow();
  const zoneOf = useTimeZones();
  const form = useForm({
    resolver: zodResolver(goLiveSchema(useUnit(), useRider().clock.now, zoneOf)),
    defaultValues: {
      spotId: firstSpotId,
      choice,
      wind: '',
      checkIn: false,
      returnAt: Math.ceil((now + 2 * HOUR) / QUARTER) * QUARTER,
    },
  });
  // On a slow connection, `choice` completes after the form has opened.
  useEffect(() => {
    const currentChoice = form.getValues('choice');
    const isUnedited = isEqual(currentChoice, form.formState.defaultValues?.choice);
    if (isUnedited && !isEqual(currentChoice, choice))
      form.resetField('choice', { defaultValue: choice });
  }, [form, choice]);
  const [spotId, checkIn, { discipline }] = useWatch({
    control: form.control,
    name: ['spotId', 'checkIn', 'choice'],
  });
  const timeZone = zoneOf(spotId);
  const withoutCheckIn = useAction(() =>
    form.handleSubmit(values => onSubmit({ ...values, returnBy: null }))(),
  );

  return (
    <FormScreen
      leavesFreely
      title='Go live'
      subtitle='Riders see your name, rig and time on the water'
      form={form}
      submit={{ label: checkIn ? 'Go live with check-in' : 'Go live now', icon: RadioIcon }}
      fallback={
        checkIn && (
          <Button label='Go live without check-in' variant='outline' onPress={withoutCheckIn.run} />
        )
      }
      onSubmit={onSubmit}
    >
      <DetectedSpotField name='spotId' />
      {!!spotId && renderAdvice(spotId, discipline)}
      <RigField name='choice' />
      <SwitchField
        name='checkIn'
        icon={ShieldCheckIcon}
        label='Safety check-in'
        hint='Riders nearby see an alert if you are late. Nobody is contacted.'
      />
      {checkIn && (
        <MomentField
          name='returnAt'
          mode='time'
          label='Back by'
          timeZone={timeZone}
          hint={dotted(zoneName(timeZone, now), 'You get a reminder 10 minutes before.')}
        />
      )}
      {checkIn && (
        <PermissionNotice
          kind='push'
          text='You will get no reminder. The check-in itself still works.'
        />
      )}
      <WindField
        name='wind'
        label='Wind on the beach (optional)'
        hint='If you give one, your session uses it in place of the station or forecast.'
      />
    </FormScreen>
  );
}
